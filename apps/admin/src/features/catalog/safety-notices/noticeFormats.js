import { format, parseISO } from 'date-fns';

export const NOTICE_STATE_CHOICES = [
  { id: 'draft', name: 'Draft', tone: 'neutral' },
  { id: 'published', name: 'Published', tone: 'success' },
  { id: 'withdrawn', name: 'Withdrawn', tone: 'neutral' },
];

export function formatProductionRange({ producedFrom, producedUntil }) {
  const [firstDate, lastDate] = [producedFrom, producedUntil].map(
    (date) => date && format(parseISO(date), 'd MMM yyyy'),
  );
  if (firstDate) {
    return lastDate ? `${firstDate} – ${lastDate}` : `From ${firstDate}`;
  }
  return lastDate ? `Until ${lastDate}` : 'All dates';
}
