import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

// Days are those of the phone. The server decides, in the program's time zone.
export const GRANT_PERIOD_DAYS = 90;

/** `installDate` is `YYYY-MM-DD`. Returns 0 on the period's last day, and less after it. */
export function countRemainingGrantDays(installDate, currentTime = new Date()) {
  return GRANT_PERIOD_DAYS - differenceInCalendarDays(currentTime, parseISO(installDate));
}

export function getLastGrantDate(installDate) {
  return formatISO(addDays(parseISO(installDate), GRANT_PERIOD_DAYS), { representation: 'date' });
}

export function isInstallDateGrantable(installDate, currentTime) {
  const dayCount = countRemainingGrantDays(installDate, currentTime);
  return dayCount >= 0 && dayCount <= GRANT_PERIOD_DAYS;
}

/** Returns the bounds of a `DateField`. */
export function getGrantableDateRange(currentTime = new Date()) {
  return {
    minimumDate: startOfDay(subDays(currentTime, GRANT_PERIOD_DAYS)),
    maximumDate: currentTime,
  };
}
