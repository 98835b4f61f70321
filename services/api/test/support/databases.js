import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

export function getDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeOnServer(sql) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates a database with a random name, and returns that name. */
export async function createDatabase(templateName = 'template0') {
  const databaseName = `fitterly_test_${randomBytes(6).toString('hex')}`;
  await executeOnServer(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  // No test restarts PostgreSQL, so a commit need not wait for the disk.
  await executeOnServer(`ALTER DATABASE ${databaseName} SET synchronous_commit = off`);
  return databaseName;
}

export async function dropDatabase(databaseName) {
  await executeOnServer(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
}
