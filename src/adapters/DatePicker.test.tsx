import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton, renderElement } from '../../jest/render';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: async () => true },
}));
const openDialog = jest.mocked(DateTimePickerAndroid.open);

const SELECTED_DATE = new Date(2024, 2, 9);
const CHANGE_EVENT = {
  nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 },
};
const props = {
  title: 'Date sold',
  initialDate: new Date(2025, 0, 1),
  minimumDate: new Date(1900, 0, 1),
  maximumDate: new Date(2026, 0, 1),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  async function selectDate() {
    renderElement(<DatePicker {...props} />);
    await screen.findByText('Date sold');
    fireEvent(
      screen.UNSAFE_getByProps({ display: 'inline' }),
      'valueChange',
      CHANGE_EVENT,
      SELECTED_DATE,
    );
  }

  it('confirms the selected date on Done', async () => {
    await selectDate();

    await pressButton('Done');

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it('drops the selected date on Close', async () => {
    await selectDate();

    await pressButton('Close');

    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it("confirms the dialog's date", () => {
    render(<DatePicker {...props} />);

    openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it('does not reopen the dialog when its props change', () => {
    render(<DatePicker {...props} />);

    screen.rerender(<DatePicker {...props} initialDate={new Date()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});
