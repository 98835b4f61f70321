import { isDeepStrictEqual } from 'node:util';

const MAX_VALUE_LENGTH = 200;
const DERIVED_COLUMN_PATTERN =
  /^(updated_at|revision|gtin|status_year|calendar_sequence|search_.*|.*_key|.*_size_bytes)$/;
const OPAQUE_COLUMN_PATTERN = /(_id|_by|image_url)$/;
const ENUM_COLUMN_NAMES = ['role', 'state', 'status'];
const IMPORT_COUNT_NAMES = ['createdCount', 'updatedCount', 'errorCount'];

function isRecordableValue(value, columnName, { hasPersonalData }) {
  if (typeof value !== 'string') {
    return value === null || typeof value !== 'object';
  }
  if (hasPersonalData) {
    return ENUM_COLUMN_NAMES.includes(columnName);
  }
  return value.length <= MAX_VALUE_LENGTH && !OPAQUE_COLUMN_PATTERN.test(columnName);
}

/** Returns `{field, from, to}` per changed column, or `{field}` for a personal or long value. */
export function listRowChanges(subject, previousRow, row) {
  return Object.keys(row)
    .filter((field) => !DERIVED_COLUMN_PATTERN.test(field))
    .filter((field) => !isDeepStrictEqual(previousRow[field], row[field]))
    .map((field) =>
      [previousRow[field], row[field]].every((value) => isRecordableValue(value, field, subject))
        ? { field, from: previousRow[field], to: row[field] }
        : { field },
    );
}

/** Returns `{field, to}` per count if `result` is that of an import. */
export function listImportCounts(result) {
  return IMPORT_COUNT_NAMES.filter((field) => result?.[field] !== undefined).map((field) => ({
    field,
    to: result[field],
  }));
}
