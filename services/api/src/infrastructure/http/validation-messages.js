const TYPE_MESSAGES = {
  int: 'Must be a whole number',
  number: 'Must be a number',
  string: 'Must be text',
};
const UNITS_BY_ORIGIN = { string: 'characters', array: 'items' };

function describeLimit(comparison, limit, origin) {
  const unit = UNITS_BY_ORIGIN[origin];
  return unit ? `Must have ${comparison} ${limit} ${unit}` : `Must be ${comparison} ${limit}`;
}

/**
 * Replaces the zod messages that the back office shows at its fields. Returns undefined for other
 * issues, which keep zod's message.
 */
export function describeIssue({ code, input, expected, origin, minimum, maximum, inclusive }) {
  switch (code) {
    case 'invalid_type':
      return input === undefined || input === null ? 'Required' : TYPE_MESSAGES[expected];
    case 'too_small':
      return input.length === 0
        ? 'Required'
        : describeLimit(inclusive === false ? 'more than' : 'at least', minimum, origin);
    case 'too_big':
      return describeLimit(inclusive === false ? 'less than' : 'at most', maximum, origin);
    default:
      return undefined;
  }
}
