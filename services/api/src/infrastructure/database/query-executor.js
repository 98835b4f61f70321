import { translateConnectionError } from './connection-errors.js';

const statementNames = new Map();
const propertyNames = new Map();

function getStatementName(sql) {
  if (!statementNames.has(sql)) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  return statementNames.get(sql);
}

function getPropertyName({ name: columnName }) {
  if (!propertyNames.has(columnName)) {
    propertyNames.set(
      columnName,
      columnName.replace(/_(.)/g, (match, letter) => letter.toUpperCase()),
    );
  }
  return propertyNames.get(columnName);
}

function mapRows({ fields, rows }) {
  const names = fields.map(getPropertyName);
  return rows.map((values) => {
    const row = {};
    names.forEach((name, index) => {
      row[name] = values[index];
    });
    return row;
  });
}

/**
 * Runs SQL on the pool or on one transaction's connection, and returns rows with camelCase keys.
 * Each distinct SQL text becomes a prepared statement, so input belongs in `values` only.
 */
export class QueryExecutor {
  /** A query fails with 503 if PostgreSQL has not answered it after `readTimeoutMs`. */
  constructor(client, readTimeoutMs) {
    this.client = client;
    this.readTimeoutMs = readTimeoutMs;
  }

  async queryRows(sql, values = []) {
    return mapRows(await this.sendQuery(sql, values, getStatementName(sql)));
  }

  /** Returns the first row, or null. */
  async queryRow(sql, values) {
    const [row = null] = await this.queryRows(sql, values);
    return row;
  }

  /** For SQL whose best plan depends on `values`, such as optional filters and LIKE patterns. */
  async queryRowsUnprepared(sql, values = []) {
    return mapRows(await this.sendQuery(sql, values));
  }

  /** Returns the number of affected rows. */
  async executeStatement(sql, values = []) {
    const { rowCount } = await this.sendQuery(sql, values, getStatementName(sql));
    return rowCount;
  }

  async sendQuery(text, values, name) {
    try {
      return await this.client.query({
        name,
        text,
        values,
        rowMode: 'array',
        query_timeout: this.readTimeoutMs,
      });
    } catch (error) {
      throw translateConnectionError(error);
    }
  }
}
