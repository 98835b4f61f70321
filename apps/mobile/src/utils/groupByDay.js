import { isSameDay } from 'date-fns/isSameDay';

/** Splits `records`, which are sorted by `at`, into one array per day of the phone's time zone. */
export function groupByDay(records) {
  const groups = [];
  for (const record of records) {
    const lastGroup = groups.at(-1);
    if (lastGroup && isSameDay(lastGroup[0].at, record.at)) {
      lastGroup.push(record);
    } else {
      groups.push([record]);
    }
  }
  return groups;
}
