import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { TextInput } from 'react-native';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Takes a typed date, since the native calendar draws nothing outside a phone. */
export function FakeCalendarView({ onSelect }) {
  function handleChangeText(text) {
    if (text.length === DATE_FORMAT.length && isValid(parseISO(text))) {
      onSelect(parseISO(text));
    }
  }

  return (
    <TextInput
      autoFocus
      aria-label="Calendar"
      placeholder={DATE_FORMAT}
      onChangeText={handleChangeText}
      style={{ padding: 12, backgroundColor: 'white' }}
    />
  );
}
