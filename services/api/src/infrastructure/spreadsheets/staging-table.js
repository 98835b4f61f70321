import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import { from as copyFrom } from 'pg-copy-streams';
import { MAX_REPORTED_ERROR_COUNT } from './row-errors.js';

const ROWS_PER_CHUNK = 1000;
const MIN_ROW_COUNT_FOR_ANALYZE = 1000;

function getColumnName(propertyName) {
  return propertyName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

async function* encodeCsvChunks(rows, propertyNames) {
  // COPY reads only an unquoted empty value as NULL.
  const options = { quoted_string: true };
  let chunkRows = [];
  for await (const { lineNumber, values } of rows) {
    chunkRows.push([lineNumber, ...propertyNames.map((name) => values[name])]);
    if (chunkRows.length === ROWS_PER_CHUNK) {
      yield stringify(chunkRows, options);
      chunkRows = [];
    }
  }
  yield stringify(chunkRows, options);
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

  /** Runs a statement that returns the column `id`, and returns its distinct values. */
  async queryIds(sql, values) {
    const [{ ids }] = await this.queryRows(
      `WITH written AS (${sql}) SELECT array_agg(DISTINCT id) AS ids FROM written`,
      values,
    );
    return ids ?? [];
  }

  /** `rows` are `{lineNumber, values}`, and `columnTypes` gives the SQL type of each value. */
  async loadRows(columnTypes, rows) {
    const definitions = Object.entries(columnTypes).map(
      ([propertyName, type]) => `${getColumnName(propertyName)} ${type}`,
    );
    await this.executeStatement("SET LOCAL work_mem = '64MB'");
    await this.executeStatement(
      `CREATE TEMPORARY TABLE staged (line_number integer, ${definitions}) ON COMMIT DROP`,
    );
    const copyStream = this.transaction.client.query(
      copyFrom('COPY staged FROM STDIN (FORMAT csv)'),
    );
    await pipeline(encodeCsvChunks(rows, Object.keys(columnTypes)), copyStream);
    this.rowCount = copyStream.rowCount;
    await this.executeStatement('ANALYZE staged');
  }

  /** Autovacuum cannot see uncommitted rows, so later statements would plan for the old size. */
  async updateStatistics(tableName) {
    if (this.rowCount >= MIN_ROW_COUNT_FOR_ANALYZE) {
      await this.executeStatement(`ANALYZE ${tableName}`);
    }
  }

  /** Deletes the rows whose `line_number` `sql` selects, and reports those with a `message`. */
  async rejectRows(column, sql) {
    const rows = await this.queryRows(
      `WITH rejected AS (
         DELETE FROM staged USING (${sql}) AS invalid WHERE staged.line_number = invalid.line_number
         RETURNING invalid.line_number, invalid.message
       )
       SELECT *, count(*) OVER () AS deleted_count, count(message) OVER () AS error_count
       FROM rejected ORDER BY message IS NULL, line_number LIMIT $1`,
      [MAX_REPORTED_ERROR_COUNT],
    );
    const [{ deletedCount = 0, errorCount = 0 } = {}] = rows;
    const errors = rows
      .slice(0, errorCount)
      .map(({ lineNumber, message }) => ({ lineNumber, column, message }));
    this.rowErrors.mergeErrors(errors, errorCount);
    this.rowCount -= deletedCount;
  }

  /** Keeps the first of the rows that have the same `keyColumn`. An exact repeat is no error. */
  rejectDuplicates(column, keyColumn) {
    return this.rejectRows(
      column,
      `SELECT line_number,
         CASE WHEN content <> first_content THEN 'Duplicate of line ' || first_line_number END AS message
       FROM (
         SELECT line_number, content, first_value(content) OVER key_rows AS first_content,
           first_value(line_number) OVER key_rows AS first_line_number
         FROM staged, LATERAL (SELECT to_jsonb(staged) - 'line_number') AS row_values (content)
         WHERE ${keyColumn} IN (SELECT ${keyColumn} FROM staged GROUP BY 1 HAVING count(*) > 1)
         WINDOW key_rows AS (PARTITION BY ${keyColumn} ORDER BY line_number)
       ) AS repeated
       WHERE line_number > first_line_number`,
    );
  }
}
