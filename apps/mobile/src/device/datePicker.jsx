import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/ui/Button/Button';

/**
 * UIDatePicker reports no tap on the day that is already selected, and reports each turn of its
 * month wheel, so only the button confirms the selection.
 */
function InlineCalendar({ value, minimumDate, maximumDate, language, onSelect }) {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        locale={language}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(event, date) => setSelectedDate(date)}
      />
      <Button variant="secondary" label={t('common.done')} onPress={() => onSelect(selectedDate)} />
    </>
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
