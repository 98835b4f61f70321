import { differenceInCalendarDays, parseISO } from 'date-fns';
import { ValidationError } from '../../infrastructure/common/errors.js';

export const GRANT_PERIOD_DAYS = 90;

/** Takes two `YYYY-MM-DD` dates. Returns 0 on the period's last day, and less after it. */
function countRemainingGrantDays(installDate, currentDate) {
  return GRANT_PERIOD_DAYS - differenceInCalendarDays(parseISO(currentDate), parseISO(installDate));
}

/** `productionDate` is null or undefined if it is unknown. */
export function assertPossibleInstallDate(installDate, productionDate, currentDate) {
  if (installDate > currentDate) {
    throw new ValidationError({ installDate: `Must not be after the current date ${currentDate}` });
  }
  if (productionDate && installDate < productionDate) {
    throw new ValidationError({
      installDate: `Must not be before the production date ${productionDate}`,
    });
  }
}

export function assertGrantableInstallDate(installDate, productionDate, currentDate) {
  assertPossibleInstallDate(installDate, productionDate, currentDate);
  if (countRemainingGrantDays(installDate, currentDate) < 0) {
    throw new ValidationError({
      installDate: `Must be at most ${GRANT_PERIOD_DAYS} days before the current date ${currentDate}`,
    });
  }
}
