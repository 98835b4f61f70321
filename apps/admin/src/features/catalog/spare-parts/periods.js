import { format, parseISO } from 'date-fns';

export function formatPeriod({ validFrom, validTo }) {
  const [startDate, endDate] = [validFrom, validTo].map(
    (date) => date && format(parseISO(date), 'd MMM yyyy'),
  );
  if (startDate) {
    return endDate ? `From ${startDate}, before ${endDate}` : `From ${startDate}`;
  }
  return endDate ? `Before ${endDate}` : 'All dates';
}

/** Joins each period to the one that it continues. `placements` are sorted by position and date. */
export function joinAdjacentPlacements(placements) {
  return placements.reduce((joined, placement) => {
    const previous = joined.at(-1);
    const isAdjacent =
      previous?.validTo &&
      previous.validTo === placement.validFrom &&
      previous.position === placement.position;
    return isAdjacent
      ? joined.with(-1, { ...previous, validTo: placement.validTo })
      : [...joined, placement];
  }, []);
}
