import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

export function getDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeOnServer(sql, values) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

function createDatabaseName(prefix) {
  return `${prefix}_${randomBytes(6).toString('hex')}`;
}

/** Creates an empty database, and returns its name. */
export async function createDatabase(prefix = 'fitterly_test') {
  const databaseName = createDatabaseName(prefix);
  await executeOnServer(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`);
  return databaseName;
}

/** Returns the name of the clone. */
export async function cloneDatabase(templateName) {
  const databaseName = createDatabaseName(templateName);
  await executeOnServer(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  // No test restarts PostgreSQL, so a commit need not wait for the disk.
  await executeOnServer(`ALTER DATABASE ${databaseName} SET synchronous_commit = off`);
  return databaseName;
}

export async function dropDatabase(databaseName) {
  await executeOnServer(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
}

export async function dropDatabaseWithClones(templateName) {
  const { rows } = await executeOnServer(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [templateName],
  );
  await Promise.all(rows.map(({ datname }) => dropDatabase(datname)));
}
