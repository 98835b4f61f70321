export const MAX_REPORTED_ERROR_COUNT = 50_000;

/** Skips one row of an import. `column` is null if the error concerns the whole row. */
export class RowError extends Error {
  constructor(column, message) {
    super(message);
    this.column = column;
  }
}

/** Counts every `{lineNumber, column, message}`, and keeps those with the lowest line numbers. */
export class RowErrorList {
  errorCount = 0;
  firstErrors = [];

  /** For errors that arrive in the file's order. */
  addFileError(error) {
    this.errorCount += 1;
    if (this.firstErrors.length < MAX_REPORTED_ERROR_COUNT) {
      this.firstErrors.push(error);
    }
  }

  /** `errors` are the first of `errorCount` errors. */
  mergeErrors(errors, errorCount) {
    this.errorCount += errorCount;
    this.firstErrors = [...this.firstErrors, ...errors]
      .sort((first, second) => first.lineNumber - second.lineNumber)
      .slice(0, MAX_REPORTED_ERROR_COUNT);
  }
}
