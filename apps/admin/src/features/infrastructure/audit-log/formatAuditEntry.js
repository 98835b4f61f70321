import { format } from 'date-fns';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[\d.]*\+00:00$/;

/** Returns "Cost points" for `costPoints`, `cost_points` and `cost-points`. */
export function formatIdentifier(identifier) {
  const text = identifier
    .split(/[_-]|(?=[A-Z])/)
    .join(' ')
    .toLowerCase();
  return text[0].toUpperCase() + text.slice(1);
}

function formatValue(value) {
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  if (TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value))) {
    return format(value, 'd MMM yyyy, HH:mm');
  }
  return value?.toLocaleString('en-GB') ?? 'empty';
}

export function formatChange({ field, from, to }) {
  const values = [from, to].filter((value) => value !== undefined).map(formatValue);
  return `${formatIdentifier(field)}: ${values.join(' → ') || 'changed'}`;
}
