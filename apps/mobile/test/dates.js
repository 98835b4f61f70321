import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

export function formatPastDate(dayCount) {
  return formatISO(subDays(new Date(), dayCount), { representation: 'date' });
}
