import { BadRequestError } from '../common/errors.js';

export const MAX_COLUMN_COUNT = 1000;
export const MAX_ROW_LENGTH = 1_000_000;
// Excel's own limit.
export const MAX_CELL_LENGTH = 32_767;

export function formatLimit(limit) {
  return limit.toLocaleString('en');
}

export class InvalidFileError extends BadRequestError {
  constructor(message) {
    super('INVALID_FILE', message);
  }
}

/** Refuses the whole file, since finding the row's end would mean parsing all of it. */
export class RowLimitError extends InvalidFileError {
  constructor(lineNumber) {
    super(
      `Line ${lineNumber} exceeds the limit of ${formatLimit(MAX_COLUMN_COUNT)} columns or ${formatLimit(MAX_ROW_LENGTH)} characters per row`,
    );
  }
}
