import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import { from as copyFrom } from 'pg-copy-streams';
import { MAX_REPORTED_ERROR_COUNT } from './row-errors.js';

const ROWS_PER_CHUNK = 1000;

async function* encodeCsvChunks(rows) {
  let chunkRows = [];
  for await (const row of rows) {
    chunkRows.push(row);
    if (chunkRows.length === ROWS_PER_CHUNK) {
      yield stringify(chunkRows);
      chunkRows = [];
    }
  }
  yield stringify(chunkRows);
}

/** The temporary table `staged`, which holds a file's valid rows with their `line_number`. */
export class StagingTable {
  constructor(transaction, rowErrors) {
    this.transaction = transaction;
    this.rowErrors = rowErrors;
  }

  /** Returns the number of affected rows. Not prepared, since each import has its own table. */
  async executeStatement(sql, values) {
    const { rowCount } = await this.transaction.sendQuery(sql, values);
    return rowCount;
  }

  queryRows(sql, values) {
    return this.transaction.queryRowsUnprepared(sql, values);
  }

  async loadRows(columnDefinitions, rows) {
    await this.executeStatement("SET LOCAL work_mem = '64MB'");
    await this.executeStatement(
      `CREATE TEMPORARY TABLE staged (line_number integer, ${columnDefinitions}) ON COMMIT DROP`,
    );
    const copyStream = this.transaction.client.query(
      copyFrom('COPY staged FROM STDIN (FORMAT csv)'),
    );
    await pipeline(encodeCsvChunks(rows), copyStream);
    this.rowCount = copyStream.rowCount;
    await this.executeStatement('ANALYZE staged');
  }

  /** Deletes and reports the rows whose `line_number` and `message` `sql` selects. */
  async rejectRows(column, sql) {
    const errors = await this.queryRows(
      `WITH rejected AS (
         DELETE FROM staged USING (${sql}) AS invalid WHERE staged.line_number = invalid.line_number
         RETURNING invalid.line_number, invalid.message
       )
       SELECT *, $1::text AS column, count(*) OVER () AS rejected_count
       FROM rejected ORDER BY line_number LIMIT $2`,
      [column, MAX_REPORTED_ERROR_COUNT],
    );
    const rejectedCount = errors[0]?.rejectedCount ?? 0;
    this.rowErrors.mergeErrors(errors, rejectedCount);
    this.rowCount -= rejectedCount;
  }

  /** Keeps the first of the rows that have the same `keyColumns`. */
  rejectDuplicates(column, keyColumns) {
    return this.rejectRows(
      column,
      `SELECT line_number, 'Duplicate of line ' || first_line_number AS message
       FROM (
         SELECT line_number, min(line_number) OVER (PARTITION BY ${keyColumns}) AS first_line_number
         FROM staged
       ) AS numbered
       WHERE line_number > first_line_number`,
    );
  }

  rejectUnknownMaterialNumbers() {
    return this.rejectRows(
      'materialNumber',
      `SELECT line_number, 'Unknown material number ' || staged.material_number || coalesce(
         '. ' || padded.material_number || ' exists: a spreadsheet may have removed leading zeros', ''
       ) AS message
       FROM staged
       LEFT JOIN products padded ON ltrim(padded.material_key, '0') = ltrim(staged.material_key, '0')
       WHERE staged.material_key IS NOT NULL
         AND NOT EXISTS (SELECT FROM products WHERE material_key = staged.material_key)`,
    );
  }

  /** Rejects a new record that differs from a stored one only by missing leading zeros. */
  rejectTruncatedCopies(column, { tableName, keyColumn, numberColumn }) {
    return this.rejectRows(
      column,
      `SELECT line_number, stored.${numberColumn} || ' exists with the same name: a spreadsheet may '
         || 'have removed leading zeros from ' || staged.${numberColumn} AS message
       FROM staged
       JOIN ${tableName} stored
         ON ltrim(stored.${keyColumn}, '0') = staged.${keyColumn} AND stored.name = staged.name
       WHERE NOT EXISTS (SELECT FROM ${tableName} WHERE ${keyColumn} = staged.${keyColumn})`,
    );
  }
}
