import { DateField } from 'react-admin';

const COMMON_PROPS = { locales: 'en-GB', emptyText: '–', sx: { whiteSpace: { lg: 'nowrap' } } };

/** Shows an ISO timestamp in the browser's time zone. */
export function TimestampField(fieldProps) {
  return (
    <DateField
      {...COMMON_PROPS}
      showTime
      options={{ dateStyle: 'medium', timeStyle: 'short' }}
      {...fieldProps}
    />
  );
}

/** Shows a `YYYY-MM-DD` date, which is the same in every time zone. */
export function CalendarDateField(fieldProps) {
  return (
    <DateField
      {...COMMON_PROPS}
      options={{ dateStyle: 'medium', timeZone: 'UTC' }}
      {...fieldProps}
    />
  );
}
