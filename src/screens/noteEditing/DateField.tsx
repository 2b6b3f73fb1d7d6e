import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { formatDateInput, getToday } from './fieldSchemas';
import { FieldWithAction } from './FieldWithAction';

/** Edits the `date` field of the enclosing FormScreen. */
export function DateField({ label }: { label: string }) {
  const { t } = useTranslation();
  const { control, setValue, getFieldState } = useFormContext<{
    date: string;
  }>();

  function setDate(date: string) {
    const shouldValidate = getFieldState('date').invalid;
    setValue('date', date, { shouldDirty: true, shouldValidate });
  }

  return (
    <FieldWithAction
      action={
        <Button
          variant="secondary"
          label={t('editing.fields.today')}
          onPress={() => setDate(getToday())}
        />
      }
    >
      <FormField
        control={control}
        name="date"
        label={label}
        placeholder={t('editing.fields.datePlaceholder')}
        inputMode="numeric"
        maxLength={10}
        onChangeText={text => setDate(formatDateInput(text))}
      />
    </FieldWithAction>
  );
}
