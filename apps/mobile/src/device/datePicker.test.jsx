import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { CalendarView } = datePicker;
const DATE = new Date(2027, 0, 8);

beforeEach(() => jest.clearAllMocks());

it('reports the selected date', () => {
  const onSelect = jest.fn();
  render(<CalendarView value={new Date()} onSelect={onSelect} />);
  const showPicker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });

  showPicker.mock.lastCall[0].onValueChange({}, DATE);

  expect(onSelect).toHaveBeenCalledWith(DATE);
});

it('opens a dialog only on Android, and not again on a render', () => {
  const { rerender } = render(<CalendarView value={DATE} onSelect={jest.fn()} />);

  rerender(<CalendarView value={DATE} onSelect={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});
