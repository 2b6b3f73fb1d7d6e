import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DatePickerProps } from '../services/device';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props extends DatePickerProps {
  renderCalendar(date: Date, onChange: (date: Date) => void): ReactNode;
}

/** Presents a calendar that has no dialog of its own, and holds its date until Done. */
export function DatePickerSheet({
  title,
  initialDate,
  onConfirm,
  onCancel,
  renderCalendar,
}: Props) {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      {/* The iOS calendar is as wide as the narrowest phone. */}
      <View className="-mx-card items-center">
        {renderCalendar(date, setDate)}
      </View>
      <Button label={t('common.done')} onPress={() => onConfirm(date)} />
    </Sheet>
  );
}
