import isEqual from 'fast-deep-equal';

/** Returns the fields of `values` that differ from `savedValues`. */
export function getChangedFields(savedValues, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isEqual(value, savedValues[name])),
  );
}
