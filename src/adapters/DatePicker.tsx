import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { DatePickerSheet } from '../components/DatePickerSheet';
import type { DatePickerProps } from '../services/device';
import { useTheme } from '../theme';

/** The library's Android component would reset the selected date whenever its props change. */
function AndroidDatePicker({
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      // It rejects only if the activity, and with it the dialog, is already gone.
      DateTimePickerAndroid.dismiss('date').catch(() => {});
    };
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <DatePickerSheet
      {...props}
      renderCalendar={(date, onChange) => (
        <DateTimePicker
          mode="date"
          display="inline"
          value={date}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          themeVariant={scheme}
          accentColor={colors.primary}
          onValueChange={(_event, newDate) => onChange(newDate)}
        />
      )}
    />
  );
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
