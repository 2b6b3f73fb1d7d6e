import dayjs from 'dayjs';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { FieldLayout, getFieldBorderClass } from '../../components/FieldLayout';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { formatDate, formatIsoDate } from '../../utils/dates';

const MIN_DATE = new Date(1900, 0, 1);

interface Props {
  label: string;
  isClearable?: boolean;
}

/** Edits the `date` field of the enclosing FormScreen: an ISO date up to today, or null. */
export function DateField({ label, isClearable = false }: Props) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { control } = useFormContext<{ date: string | null }>();
  const { field, fieldState } = useController({ control, name: 'date' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const errorMessage = fieldState.error?.message;
  const borderClass = getFieldBorderClass(errorMessage, isPickerVisible);
  const text = field.value
    ? formatDate(field.value)
    : t('editing.fields.chooseDate');

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function confirmDate(date: Date) {
    field.onChange(formatIsoDate(date));
    setIsPickerVisible(false);
  }

  return (
    <FieldLayout label={label} errorMessage={errorMessage}>
      <View
        className={`min-h-button flex-row items-center rounded-button border ${borderClass}`}
      >
        <Pressable
          role="button"
          aria-label={t('editing.fields.dateLabel', { label, date: text })}
          onPress={openPicker}
          className="flex-1 flex-row items-center gap-2 p-3 active:opacity-60"
        >
          <Icon name="event" size={22} />
          <Text
            color={field.value ? 'foreground' : 'secondary'}
            className="shrink"
          >
            {text}
          </Text>
        </Pressable>
        {isClearable && field.value !== null && (
          <IconButton
            icon="close"
            color="secondary"
            accessibilityLabel={t('editing.fields.clearDate')}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      {isPickerVisible && (
        <DatePicker
          title={label}
          initialDate={field.value ? dayjs(field.value).toDate() : new Date()}
          minimumDate={MIN_DATE}
          maximumDate={dayjs().endOf('day').toDate()}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerVisible(false)}
        />
      )}
    </FieldLayout>
  );
}
