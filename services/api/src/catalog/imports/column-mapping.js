import { ValidationError } from '../../infrastructure/common/errors.js';
import { InvalidFileError } from '../../infrastructure/spreadsheets/limits.js';
import { findTable, normalizeHeader } from '../../infrastructure/spreadsheets/table.js';
import { listFields } from './importers.js';

const MAX_SPEC_LABEL_LENGTH = 200;
const SPEC_FIELD_PATTERN = /^spec[\s_]*:[\s_]*([^\s_].*)$/i;

/** Returns the label of a `spec:<label>` field or header, or undefined. */
export function getSpecLabel(field) {
  return SPEC_FIELD_PATTERN.exec(field)?.[1];
}

/** Returns the field that `header` names, or null. */
export function findNamedField(importer, header) {
  const specLabel = importer.hasSpecFields && getSpecLabel(header);
  if (specLabel) {
    return `spec:${specLabel}`;
  }
  const headerKey = normalizeHeader(header);
  return listFields(importer).find((field) => field.toLowerCase() === headerKey) ?? null;
}

/** Returns each imported column with its `index` in `headers`. `mapping` is optional. */
function matchColumns(importer, headers, mapping) {
  if (!mapping) {
    return headers
      .map((header, index) => ({ header, index, field: findNamedField(importer, header) }))
      .filter(({ field }) => field);
  }
  const headerKeys = headers.map(normalizeHeader);
  const columnsByKey = new Map();
  for (const column of mapping.columns.filter(({ field }) => field)) {
    const columnKey = normalizeHeader(column.header);
    headerKeys.forEach((headerKey, index) => {
      if (headerKey === columnKey) {
        columnsByKey.set(`${index} ${column.field}`, { ...column, index });
      }
    });
  }
  return [...columnsByKey.values()];
}

export function listMissingFields(importer, columns) {
  return importer.requiredFields.filter((name) => !columns.some(({ field }) => field === name));
}

/** Returns the first column whose field an earlier one has, unless that is a file field. */
function findRepeatedColumn(importer, columns) {
  const valueColumns = columns.filter(({ field }) => field && !importer.fileFields.includes(field));
  const fieldKeys = valueColumns.map(({ field }) => normalizeHeader(field));
  return valueColumns.find((column, index) => fieldKeys.indexOf(fieldKeys[index]) < index);
}

/** Checks the columns of a mapping. */
export function validateColumns(importer, columns) {
  const unknownIndex = columns.findIndex(
    ({ field }) =>
      field &&
      !listFields(importer).includes(field) &&
      !(importer.hasSpecFields && getSpecLabel(field)),
  );
  if (unknownIndex >= 0) {
    throw new ValidationError({
      [`columns.${unknownIndex}.field`]: `${columns[unknownIndex].field} is none of ${listFields(importer).join(', ')}`,
    });
  }
  const [missingField] = listMissingFields(importer, columns);
  if (missingField) {
    throw new ValidationError({ columns: `One column must map to ${missingField}` });
  }
  const repeatedColumn = findRepeatedColumn(importer, columns);
  if (repeatedColumn) {
    throw new ValidationError({ columns: `Only one column can map to ${repeatedColumn.field}` });
  }
}

/** As `matchColumns`, and throws unless they can be imported. */
export function resolveColumns(importer, headers, mapping) {
  const columns = matchColumns(importer, headers, mapping);
  if (listMissingFields(importer, columns).length > 0) {
    const expectedHeaders = importer.requiredFields.map(
      (name) => mapping?.columns.find(({ field }) => field === name).header ?? name,
    );
    throw new InvalidFileError(
      `The file has no header row with the columns ${expectedHeaders.join(' and ')}. For other headers, use a mapping that names them`,
    );
  }
  const repeatedColumn = findRepeatedColumn(importer, columns);
  if (repeatedColumn) {
    throw new InvalidFileError(`The header has column ${headers[repeatedColumn.index]} twice`);
  }
  if (columns.some(({ field }) => getSpecLabel(field)?.length > MAX_SPEC_LABEL_LENGTH)) {
    throw new InvalidFileError(
      `A specification's label exceeds the limit of ${MAX_SPEC_LABEL_LENGTH} characters`,
    );
  }
  return columns;
}

/** Returns the table that has a column for each required field, or else the most likely one. */
export function findMappedTable(rowReaders, importer, mapping) {
  return findTable(
    rowReaders,
    (headers) => listMissingFields(importer, matchColumns(importer, headers, mapping)).length === 0,
  );
}
