import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../i18n/i18n';
import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { CalendarView } = datePicker;
const DATE = new Date(2027, 0, 8);

beforeEach(() => jest.clearAllMocks());

/** As on a phone, the iOS picker reports only a date that differs from its value. */
function confirmDate(date) {
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
    return;
  }
  const { value, onValueChange } = DateTimePicker.mock.lastCall[0];
  if (date !== value) {
    act(() => onValueChange({}, date));
  }
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

it.each([
  ['the preselected date', DATE],
  ['another date', new Date(2026, 11, 24)],
])('reports %s once it is confirmed', (description, date) => {
  const onSelect = jest.fn();
  render(<CalendarView value={DATE} onSelect={onSelect} />);

  confirmDate(date);

  expect(onSelect.mock.calls).toEqual([[date]]);
});

it('opens a dialog only on Android, and not again on a render', () => {
  const { rerender } = render(<CalendarView value={DATE} onSelect={jest.fn()} />);

  rerender(<CalendarView value={DATE} onSelect={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});
