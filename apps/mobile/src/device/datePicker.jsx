import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

function InlineCalendar({ value, minimumDate, maximumDate, language, onSelect }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale={language}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(event, date) => onSelect(date)}
    />
  );
}

/** The library's component would reset the user's unconfirmed selection on each render. */
function CalendarDialog({ value, minimumDate, maximumDate, onSelect, onDismiss }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (event, date) => onSelect(date),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

/** An inline calendar on iOS, and a dialog on Android for as long as it is mounted. */
export const datePicker = { CalendarView: Platform.OS === 'ios' ? InlineCalendar : CalendarDialog };
