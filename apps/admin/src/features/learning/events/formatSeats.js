export function formatSeats({ seatsTaken, capacity }) {
  return `${seatsTaken.toLocaleString('en-GB')} of ${capacity.toLocaleString('en-GB')}`;
}
