import { cleanCell, decodeCell, isErrorValue } from '../../infrastructure/spreadsheets/cells.js';
import { formatLimit, MAX_CELL_LENGTH } from '../../infrastructure/spreadsheets/limits.js';
import { RowError } from '../../infrastructure/spreadsheets/row-errors.js';
import { disambiguateDecimal } from '../../infrastructure/spreadsheets/xlsx-numbers.js';
import { getSpecLabel, resolveColumns } from './column-mapping.js';
import { parseFileReferences } from './file-references.js';

// The semicolon of an HTML entity does not separate.
const CATEGORY_SEPARATOR_PATTERN = /(?<!&#?\w{2,8});/;

function createValueMap(valueMap) {
  const entries = Object.entries(valueMap ?? {});
  return entries.length > 0
    ? new Map(entries.map(([value, label]) => [cleanCell(value), cleanCell(label ?? '')]))
    : null;
}

/** Returns undefined for an empty cell, and an empty text for a value that is mapped to nothing. */
function readValue(cell, { field, valueMap }) {
  let text = decodeCell(cell);
  if (field === 'category' && !valueMap?.has(text)) {
    text = (text.split(CATEGORY_SEPARATOR_PATTERN).find((value) => value.trim()) ?? '').trim();
  }
  if (valueMap?.has(text)) {
    return valueMap.get(text);
  }
  // In a column of IDs, #N/A is the export's own lookup without a result.
  return !text || (valueMap && isErrorValue(text)) ? undefined : text;
}

/** Turns the rows below `headers` into the values that `importer` stores. `mapping` is optional. */
export class RowParser {
  constructor(importer, headers, mapping) {
    this.importer = importer;
    this.headers = headers;
    this.identifierLength = mapping?.identifierLength ?? 0;
    this.columns = resolveColumns(importer, headers, mapping).map((column) => ({
      ...column,
      valueMap: createValueMap(column.valueMap),
      specLabel: getSpecLabel(column.field),
      isFileColumn: importer.fileFields.includes(column.field),
    }));
  }

  listIgnoredHeaders() {
    const importedIndexes = new Set(this.columns.map(({ index }) => index));
    return this.headers.filter((header, index) => header && !importedIndexes.has(index));
  }

  /** Returns `{lineNumber, values}` or `{lineNumber, error}`. */
  parseRow(row) {
    const { lineNumber } = row;
    try {
      this.checkCells(row);
      const values = this.importer.parseRecord(this.createRecord(row), this.identifierLength);
      return { lineNumber, values };
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      return { lineNumber, error: { lineNumber, column: error.column, message: error.message } };
    }
  }

  checkCells({ cells, isDelimited, errorMessage }) {
    if (errorMessage) {
      throw new RowError(null, errorMessage);
    }
    if (isDelimited && cells.findLastIndex((cell) => cell.trim()) >= this.headers.length) {
      throw new RowError(
        null,
        'The row has more cells than the header. Put quotes around a value that contains the delimiter',
      );
    }
    const { field } =
      this.columns.find(({ index }) => cells[index]?.length > MAX_CELL_LENGTH) ?? {};
    if (field) {
      throw new RowError(
        field,
        `${field} exceeds the limit of ${formatLimit(MAX_CELL_LENGTH)} characters per cell`,
      );
    }
  }

  /** Returns the row's values by field, with its `specs`, and its `files` if it has any. */
  createRecord({ cells, decimalIndexes }) {
    const record = { specs: [] };
    for (const column of this.columns) {
      const cell = cells[column.index];
      if (!cell) {
        continue;
      }
      if (column.isFileColumn) {
        record.files = [...(record.files ?? []), ...parseFileReferences(cell, column)];
      } else if (column.specLabel) {
        const isDecimal = decimalIndexes?.includes(column.index);
        const value = readValue(isDecimal ? disambiguateDecimal(cell) : cell, column);
        if (value) {
          record.specs.push({ label: column.specLabel, value });
        }
      } else {
        record[column.field] = readValue(cell, column);
      }
    }
    return record;
  }
}
