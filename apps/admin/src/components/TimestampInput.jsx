import { DateTimeInput } from 'react-admin';

function parseLocalTime(localTime) {
  return localTime ? new Date(localTime).toJSON() : null;
}

/** Takes a time in the browser's time zone, and holds it as an ISO timestamp in UTC. */
export function TimestampInput(inputProps) {
  return <DateTimeInput parse={parseLocalTime} {...inputProps} />;
}
