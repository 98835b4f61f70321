import { StreamableFile } from '@nestjs/common';
import { stringify } from 'csv-stringify';

/**
 * Returns `rows` as the response of a `@FileResponse('text/csv')` route. `columns` maps a row's
 * key to its header. A text cell that a spreadsheet would run as a formula gets a leading quote.
 */
export function createCsvFile(fileName, columns, rows) {
  const stream = stringify(rows, {
    bom: true,
    header: true,
    columns,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
    cast: {
      boolean: String,
      number: (value) => ({ value: String(value), escape_formulas: false }),
    },
  });
  return new StreamableFile(stream, {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${fileName}"`,
  });
}
