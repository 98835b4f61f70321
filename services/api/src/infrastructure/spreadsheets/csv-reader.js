import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import {
  formatLimit,
  InvalidFileError,
  MAX_COLUMN_COUNT,
  MAX_ROW_LENGTH,
  RowLimitError,
} from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
// Other requests wait while the rows of one chunk are parsed.
const CHUNK_BYTES = 16 * 1024;
const LINE_BREAK_PATTERN = /\r\n|\n|\r/g;
// `relax_quotes` admits an inch mark in an unquoted cell.
const PARSER_OPTIONS = { record_delimiter: ['\r\n', '\n', '\r'], ltrim: true, relax_quotes: true };

async function* decodeFile(filePath, encoding) {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for await (const chunk of createReadStream(filePath, { highWaterMark: CHUNK_BYTES })) {
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw error;
    }
    throw new InvalidFileError(
      `The file is not ${encoding} text. Choose the file's encoding, such as windows-1252`,
    );
  }
}

function countLineBreaks(text) {
  return text.match(LINE_BREAK_PATTERN)?.length ?? 0;
}

/**
 * Returns a record's cells, or null if a quote that breaks the grammar has hidden where they end.
 * The streaming parser keeps a cell's opening quote if anything follows the closing one. `rtrim`
 * tells white space from other text there, but its error would end the stream.
 */
function resolveQuotes({ record: cells, raw }, delimiter) {
  const quotedCells = cells.filter((cell) => cell.startsWith('"'));
  if (quotedCells.length === 0) {
    return cells;
  }
  try {
    return parseSync(raw, { ...PARSER_OPTIONS, delimiter, rtrim: true })[0];
  } catch {
    const isAmbiguous = quotedCells.some((cell) => cell.includes(delimiter) || /[\r\n]/.test(cell));
    return isAmbiguous ? null : cells;
  }
}

function createRow(result, delimiter, lineNumber) {
  const lastLineNumber = lineNumber + countLineBreaks(result.record.join());
  const cells = resolveQuotes(result, delimiter);
  if (!cells) {
    const errorMessage =
      lastLineNumber > lineNumber
        ? `Unclosed quote: lines ${lineNumber} to ${lastLineNumber} were read as one row, and skipped`
        : 'Unclosed quote: a quoted value must end with a quote, and double each quote inside it';
    return { lineNumber, lastLineNumber, cells: [], errorMessage };
  }
  // Excel writes a delimiter for each formatted column, also if it is empty.
  if (cells.splice(MAX_COLUMN_COUNT).some(Boolean)) {
    throw new RowLimitError(lineNumber);
  }
  return { lineNumber, lastLineNumber, cells, isDelimited: true };
}

async function* readCsvRows(filePath, encoding, delimiter) {
  let unclosedRowText = '';
  let isRowTooLong = false;
  const parser = parse({
    ...PARSER_OPTIONS,
    delimiter,
    raw: true,
    relax_column_count: true,
    // With the options above, only an unclosed quote is an error. Skipping it keeps earlier rows.
    skip_records_with_error: true,
    on_skip: (error, raw) => {
      unclosedRowText = raw;
    },
  });

  /** Ends the input inside a row that is too long. `max_record_size` does not count delimiters. */
  async function* limitRowLength(chunks) {
    let rowLength = 0;
    let rowCount = 0;
    for await (const chunk of chunks) {
      yield chunk;
      rowLength = parser.info.records === rowCount ? rowLength + chunk.length : 0;
      rowCount = parser.info.records;
      if (rowLength > MAX_ROW_LENGTH) {
        isRowTooLong = true;
        return;
      }
    }
  }

  let lineNumber = 1;
  // The callback is empty because an error of the pipeline also ends the iteration.
  const results = pipeline(decodeFile(filePath, encoding), limitRowLength, parser, () => {});
  for await (const result of results) {
    if (result.raw.length > MAX_ROW_LENGTH) {
      throw new RowLimitError(lineNumber);
    }
    const row = createRow(result, delimiter, lineNumber);
    yield row;
    lineNumber = row.lastLineNumber + 1;
  }

  if (isRowTooLong && countLineBreaks(unclosedRowText) === 0) {
    throw new RowLimitError(lineNumber);
  }
  if (unclosedRowText) {
    const cause = isRowTooLong
      ? `Unclosed quote within the limit of ${formatLimit(MAX_ROW_LENGTH)} characters per row`
      : 'Unclosed quote';
    yield {
      lineNumber,
      cells: [],
      errorMessage: `${cause}: this line and all later ones were skipped`,
    };
  }
}

/** Returns one `RowReader` per delimiter. */
export function createCsvReaders(filePath, encoding) {
  return DELIMITERS.map((delimiter) => () => readCsvRows(filePath, encoding, delimiter));
}
