import { decodeCell } from './cells.js';
import { InvalidFileError } from './limits.js';

const MAX_HEADER_LINE_NUMBER = 100;
const MIN_COLUMN_COUNT = 2;

/** Returns the key by which headers are compared. */
export function normalizeHeader(header) {
  return header.replace(/[\s_\-\p{Cf}]/gu, '').toLowerCase();
}

/** The rows of a file below its header. */
class Table {
  constructor(readRows, headerRow) {
    this.readRows = readRows;
    this.headerRow = headerRow;
    this.headers = headerRow.cells.map(decodeCell);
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
}

/** Returns an `error` instead of throwing it, since another sheet or delimiter can still fit. */
async function readFirstRows(readRows) {
  const rows = [];
  try {
    for await (const row of readRows()) {
      if (row.lineNumber > MAX_HEADER_LINE_NUMBER || rows.length === MAX_HEADER_LINE_NUMBER) {
        break;
      }
      rows.push(row);
    }
    return { rows };
  } catch (error) {
    return { rows, error };
  }
}

function countValues({ cells }) {
  return cells.filter((cell) => cell.trim()).length;
}

/** Takes the first row that has as many values as most rows, which skips a title. */
function guessHeaderRow(rows) {
  const valueCounts = rows
    .map(countValues)
    .filter(Boolean)
    .sort((first, second) => first - second);
  const medianCount = valueCounts[Math.floor(valueCounts.length / 2)];
  return medianCount >= MIN_COLUMN_COUNT
    ? rows.find((row) => countValues(row) >= medianCount)
    : null;
}

/** Prefers the delimiter or sheet that gives more rows with several values, then more columns. */
function compareGuesses(first, second) {
  const countRows = ({ rows }) => rows.filter((row) => countValues(row) >= MIN_COLUMN_COUNT).length;
  return (
    countRows(second) - countRows(first) ||
    countValues(second.headerRow) - countValues(first.headerRow)
  );
}

/**
 * Returns the table whose header satisfies `isKnownHeader(headers)`, or else the most likely one.
 * @param {import('./row-readers.js').RowReader[]} rowReaders
 */
export async function findTable(rowReaders, isKnownHeader) {
  const knownTables = [];
  const guessedTables = [];
  let firstError;
  for (const readRows of rowReaders) {
    const { rows, error } = await readFirstRows(readRows);
    const knownRow = rows.find((row) => isKnownHeader(row.cells.map(decodeCell)));
    const headerRow = knownRow ?? guessHeaderRow(rows);
    if (headerRow) {
      (knownRow ? knownTables : guessedTables).push({ readRows, headerRow, rows });
    }
    firstError ??= error;
  }

  if (knownTables.length > 1) {
    throw new InvalidFileError(
      `${knownTables.length} sheets have a header row with the required columns. Hide all but the one to import`,
    );
  }
  const table = knownTables[0] ?? guessedTables.sort(compareGuesses)[0];
  if (!table) {
    throw (
      firstError ??
      new InvalidFileError(
        'The file has no header row with at least two columns. In CSV, separate them by comma, semicolon or tab',
      )
    );
  }
  return new Table(table.readRows, table.headerRow);
}
