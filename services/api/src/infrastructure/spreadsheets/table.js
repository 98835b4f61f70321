import { BadRequestError } from '../common/errors.js';
import { cleanCell } from './cells.js';
import { RowError } from './row-errors.js';

/**
 * @typedef {{lineNumber: number, cells: string[], isDelimited?: boolean, errorMessage?: string}} Row
 * @typedef {() => AsyncIterable<Row>} RowReader
 */

const REQUIRED_COLUMN_COUNT = 2;
const MAX_HEADER_LINE_NUMBER = 100;
const SPEC_HEADER_PATTERN = /^spec[\s_]*:[\s_]*(.+)$/i;

function normalizeHeader(header) {
  return header.replace(/[\s_\-\p{Cf}]/gu, '').toLowerCase();
}

/** Returns `{header}`, with `name` for a known column or `specLabel` for a specification. */
function describeColumn(cell, { columnNames, hasSpecColumns }) {
  const header = cleanCell(cell);
  return {
    header,
    name: columnNames.find((name) => normalizeHeader(name) === normalizeHeader(header)),
    specLabel: hasSpecColumns ? SPEC_HEADER_PATTERN.exec(header)?.[1] : undefined,
  };
}

function isImportedColumn({ name, specLabel }) {
  return Boolean(name ?? specLabel);
}

function checkUniqueHeaders(columns) {
  const headerKeys = new Set();
  for (const { header } of columns.filter(isImportedColumn)) {
    if (headerKeys.has(normalizeHeader(header))) {
      throw new BadRequestError('INVALID_FILE', `The header has column ${header} twice`);
    }
    headerKeys.add(normalizeHeader(header));
  }
}

/** The rows of a file below its header. */
class Table {
  constructor(readRows, headerRow, columns, requiredNames) {
    this.readRows = readRows;
    this.headerRow = headerRow;
    this.columns = columns;
    this.requiredNames = requiredNames;
    this.ignoredColumns = columns
      .filter((column) => column.header && !isImportedColumn(column))
      .map(({ header }) => header);
  }

  /** Skips empty rows, and the header that paged exports repeat. */
  async *readDataRows() {
    for await (const row of this.readRows()) {
      const hasData = row.cells.some(
        (cell, index) => cell.trim() && cell !== this.headerRow.cells[index],
      );
      if (row.lineNumber > this.headerRow.lineNumber && (hasData || row.errorMessage)) {
        yield row;
      }
    }
  }

  /** Returns the non-empty cells of `row` by column name, and its `specs` by label. */
  createRecord({ cells, isDelimited, errorMessage }) {
    if (errorMessage) {
      throw new RowError(null, errorMessage);
    }
    if (isDelimited && cells.findLastIndex((cell) => cell.trim()) >= this.columns.length) {
      throw new RowError(
        null,
        'The row has more cells than the header. Put quotes around a value that contains the delimiter',
      );
    }

    const record = { specs: {} };
    this.columns.forEach(({ name, specLabel }, index) => {
      const text = cleanCell(cells[index] ?? '');
      if (text && name) {
        record[name] = text;
      } else if (text && specLabel) {
        record.specs[specLabel] = text;
      }
    });

    const missingName = this.requiredNames.find((name) => !record[name]);
    if (missingName) {
      throw new RowError(missingName, `${missingName} is required`);
    }
    return record;
  }
}

async function findReaderTable(readRows, importer, requiredNames) {
  for await (const row of readRows()) {
    if (row.lineNumber > MAX_HEADER_LINE_NUMBER) {
      break;
    }
    const columns = row.cells.map((cell) => describeColumn(cell, importer));
    if (requiredNames.every((name) => columns.some((column) => column.name === name))) {
      checkUniqueHeaders(columns);
      return new Table(readRows, row, columns, requiredNames);
    }
  }
  return null;
}

/**
 * Returns the table of the one reader that has a row with the importer's required columns.
 * @param {RowReader[]} rowReaders
 */
export async function findTable(rowReaders, importer) {
  const requiredNames = importer.columnNames.slice(0, REQUIRED_COLUMN_COUNT);
  const tables = [];
  for (const readRows of rowReaders) {
    const table = await findReaderTable(readRows, importer, requiredNames);
    if (table) {
      tables.push(table);
    }
  }

  const headerDescription = `header row with the columns ${requiredNames.join(' and ')}`;
  if (tables.length === 0) {
    throw new BadRequestError(
      'INVALID_FILE',
      `The file has no ${headerDescription}. In CSV, separate them by comma, semicolon or tab`,
    );
  }
  if (tables.length > 1) {
    throw new BadRequestError(
      'INVALID_FILE',
      `${tables.length} sheets have a ${headerDescription}. Hide all but the one to import`,
    );
  }
  return tables[0];
}
