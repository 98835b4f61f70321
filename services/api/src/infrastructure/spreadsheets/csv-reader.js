import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';
import { BadRequestError } from '../common/errors.js';

const DELIMITERS = [',', ';', '\t'];
const MAX_ROW_LENGTH = 1_000_000;
const LINE_BREAK_PATTERN = /\r\n|\n|\r/g;

async function* decodeFile(filePath, encoding) {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for await (const chunk of createReadStream(filePath)) {
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw error;
    }
    throw new BadRequestError(
      'INVALID_FILE',
      `The file is not ${encoding} text. Choose the file's encoding, such as windows-1252`,
    );
  }
}

function countLineBreaks(text) {
  return text.match(LINE_BREAK_PATTERN)?.length ?? 0;
}

/**
 * An unclosed quote ends at the next quote of the file, such as an inch mark. The cell then holds
 * at least a whole row's delimiters, or its row has the wrong number of cells.
 */
function hasSwallowedRows(cells, delimiter, columnCount) {
  return cells.some(
    (cell) =>
      countLineBreaks(cell) > 0 &&
      cell.includes(delimiter) &&
      (cells.length !== columnCount || cell.split(delimiter).length >= columnCount),
  );
}

async function* readCsvRows(filePath, encoding, delimiter) {
  let hasUnclosedQuote = false;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_LENGTH,
    // With the options above, only an unclosed quote is an error. Skipping it keeps earlier rows.
    skip_records_with_error: true,
    on_skip: () => {
      hasUnclosedQuote = true;
    },
  });

  let lineNumber = 1;
  let columnCount = 0;
  // The callback is empty because an error of the pipeline also ends the iteration.
  for await (const cells of pipeline(decodeFile(filePath, encoding), parser, () => {})) {
    const lastLineNumber = lineNumber + countLineBreaks(cells.join());
    const row = { lineNumber, cells, isDelimited: true };
    if (lastLineNumber === lineNumber) {
      columnCount = Math.max(columnCount, cells.length);
    } else if (hasSwallowedRows(cells, delimiter, columnCount)) {
      row.errorMessage = `Unclosed quote: lines ${lineNumber} to ${lastLineNumber} were read as one row, and skipped`;
    }
    yield row;
    lineNumber = lastLineNumber + 1;
  }
  if (hasUnclosedQuote) {
    yield {
      lineNumber,
      cells: [],
      errorMessage: 'Unclosed quote: this line and all later ones were skipped',
    };
  }
}

/** Returns one `RowReader` per delimiter. */
export function createCsvReaders(filePath, encoding) {
  return DELIMITERS.map((delimiter) => () => readCsvRows(filePath, encoding, delimiter));
}
