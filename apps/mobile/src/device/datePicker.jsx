import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/** An inline calendar on iOS, and a dialog on Android for as long as it is mounted. */
function CalendarView({ value, minimumDate, maximumDate, language, onSelect, onDismiss }) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={language}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(event, date) => onSelect(date)}
      onDismiss={onDismiss}
    />
  );
}

export const datePicker = { CalendarView };
