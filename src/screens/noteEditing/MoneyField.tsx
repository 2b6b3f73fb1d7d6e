import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { CurrencyList } from '../../components/CurrencyList';
import { FormField } from '../../components/FormField';
import { Overlay } from '../../components/Overlay';
import { SheetHeader } from '../../components/Sheet';
import { FieldWithAction } from './FieldWithAction';

/** Edits the `amount` and `currency` fields of the enclosing FormScreen. */
export function MoneyField({ label }: { label: string }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { control } = useFormContext<{ amount: string; currency: string }>();
  const { field } = useController({ control, name: 'currency' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const closePicker = () => setIsPickerVisible(false);
  return (
    <FieldWithAction
      action={
        <Button
          variant="secondary"
          label={field.value}
          accessibilityLabel={t('editing.fields.changeCurrency', {
            currency: field.value,
          })}
          onPress={() => setIsPickerVisible(true)}
        />
      }
    >
      <FormField
        control={control}
        name="amount"
        label={label}
        inputMode="decimal"
        maxLength={20}
      />
      <Overlay
        isVisible={isPickerVisible}
        onClose={closePicker}
        className="pt-10"
      >
        <View
          className="flex-1 rounded-t-3xl bg-background"
          style={{ paddingBottom: bottom }}
        >
          <SheetHeader
            title={t('editing.fields.currency')}
            onClose={closePicker}
          />
          <CurrencyList
            selectedCurrency={field.value}
            onSelect={currency => {
              field.onChange(currency);
              closePicker();
            }}
          />
        </View>
      </Overlay>
    </FieldWithAction>
  );
}
