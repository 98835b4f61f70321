import isEqual from 'fast-deep-equal';

/** Returns the fields of `values` that differ from `record`. */
export function getChangedFields(record, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isEqual(value, record[name])),
  );
}
