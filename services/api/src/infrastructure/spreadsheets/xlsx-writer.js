import { tzOffset } from '@date-fns/tz';
import { Dependencies, Injectable, StreamableFile } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import writeExcelFile from 'write-excel-file/node';
import { CONFIG } from '../config/config.js';

/**
 * A column's header, or an object with it.
 * @typedef {string | {header: string, type?: 'date' | 'timestamp', labels?: object}} Column
 */

export const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const DATE_FORMATS = { date: 'yyyy-mm-dd', timestamp: 'yyyy-mm-dd hh:mm' };
const MAX_COLUMN_WIDTH = 50;
const COLUMN_PADDING = 2;

function getColumnWidth({ key, header }, rows) {
  const maxLength = rows.reduce(
    (length, row) => Math.max(length, String(row[key] ?? '').length),
    header.length,
  );
  return Math.min(maxLength + COLUMN_PADDING, MAX_COLUMN_WIDTH);
}

/** Writes the back office's exports. Unlike CSV, XLSX has cell types and no regional dialects. */
@Injectable()
@Dependencies(CONFIG)
export class XlsxWriter {
  constructor(config) {
    this.timeZone = config.programTimeZone;
  }

  /**
   * Returns the response of a `@FileResponse(XLSX_CONTENT_TYPE)` route.
   * @param {Record<string, Column>} columnsByKey By the key of the column's value in a row.
   */
  async createFile(baseName, columnsByKey, rows) {
    const columns = Object.entries(columnsByKey).map(([key, column]) =>
      typeof column === 'string' ? { key, header: column } : { key, ...column },
    );
    const cells = [
      columns.map(({ header }) => ({ value: header, fontWeight: 'bold' })),
      ...rows.map((row) => columns.map((column) => this.createCell(row[column.key], column))),
    ];
    const content = await writeExcelFile(cells, {
      columns: columns.map((column) => ({ width: getColumnWidth(column, rows) })),
      stickyRowsCount: 1,
    }).toBuffer();
    return new StreamableFile(content, {
      type: XLSX_CONTENT_TYPE,
      disposition: `attachment; filename="${baseName}.xlsx"`,
    });
  }

  createCell(value, { type, labels }) {
    if (value === null || value === undefined) {
      return null;
    }
    if (type) {
      // A spreadsheet's time has no zone, so it is shifted to the local wall-clock time.
      const time = new Date(value);
      const offsetMinutes = type === 'timestamp' ? tzOffset(this.timeZone, time) : 0;
      return { value: addMinutes(time, offsetMinutes), format: DATE_FORMATS[type] };
    }
    if (typeof value === 'boolean') {
      return value ? 'Yes' : 'No';
    }
    return labels?.[value] ?? value;
  }
}
