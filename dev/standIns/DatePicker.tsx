import dayjs from 'dayjs';

import { DatePickerSheet } from '../../src/components/DatePickerSheet';
import type { DatePickerProps } from '../../src/services/device';
import { useTheme } from '../../src/theme';
import { formatIsoDate } from '../../src/utils/dates';

/** Shows the browser's date input in place of the phone's calendar. */
export function DatePicker(props: DatePickerProps) {
  const { scheme, colors } = useTheme();
  const inputStyle = {
    colorScheme: scheme,
    color: colors.foreground,
    background: colors.inset,
    borderRadius: 10,
    fontSize: '1.25rem',
    margin: 24,
    padding: 12,
  };
  return (
    <DatePickerSheet
      {...props}
      renderCalendar={(date, onChange) => (
        <input
          required
          type="date"
          aria-label="Calendar"
          defaultValue={formatIsoDate(date)}
          min={formatIsoDate(props.minimumDate)}
          max={formatIsoDate(props.maximumDate)}
          style={inputStyle}
          onChange={({ target }) => {
            if (target.validity.valid) {
              onChange(dayjs(target.value).toDate());
            }
          }}
        />
      )}
    />
  );
}
