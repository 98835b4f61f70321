import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { SetupError } from './SetupError.js';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/fitterly_dev';

function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function getDatabaseIdentifier(databaseUrl) {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

export function generateTestDatabaseUrl() {
  return replaceDatabaseName(
    DEVELOPMENT_DATABASE_URL,
    `fitterly_e2e_${randomBytes(6).toString('hex')}`,
  );
}

export async function queryDatabase(databaseUrl, sql, values) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 20_000 });
  await client.connect().catch((error) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

function queryServer(databaseUrl, sql, values) {
  return queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), sql, values);
}

/** Returns `{comment}`, or undefined if the database does not exist. */
export async function findDatabase(databaseUrl) {
  const [database] = await queryServer(
    databaseUrl,
    "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1",
    [getDatabaseName(databaseUrl)],
  );
  return database;
}

export function setDatabaseComment(databaseUrl, comment) {
  return queryServer(
    databaseUrl,
    `COMMENT ON DATABASE ${getDatabaseIdentifier(databaseUrl)} IS ${pg.escapeLiteral(comment)}`,
  );
}

export function createDatabase(databaseUrl) {
  return queryServer(
    databaseUrl,
    `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export function dropDatabase(databaseUrl) {
  return queryServer(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getDatabaseIdentifier(databaseUrl)} WITH (FORCE)`,
  );
}
