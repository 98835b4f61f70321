import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { testServer } from './test-server.js';

async function searchTables(text) {
  const { database } = testServer;
  const tables = await database.queryRows(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`,
  );
  const locations = [];
  for (const table of tables) {
    // JSON represents a bytea column in hexadecimal.
    const columns = await database.queryRowsUnprepared(
      `SELECT DISTINCT cell.key
       FROM ${table.name} AS table_row, jsonb_each_text(to_jsonb(table_row)) AS cell
       WHERE strpos(lower(cell.value), lower($1)) > 0
         OR (starts_with(cell.value, '\\x') AND strpos(cell.value, $2) > 0)`,
      [text, Buffer.from(text).toString('hex')],
    );
    locations.push(...columns.map(({ key }) => `${table.name}.${key}`));
  }
  return locations;
}

async function searchFiles(text) {
  const { storageDirectory } = testServer.config;
  const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
  const locations = [];
  for (const file of entries.filter((entry) => entry.isFile())) {
    const filePath = path.join(file.parentPath, file.name);
    const content = await readFile(filePath, 'utf8');
    if (content.toLowerCase().includes(text.toLowerCase())) {
      locations.push(`/${path.relative(storageDirectory, filePath)}`);
    }
  }
  return locations;
}

/**
 * Returns each `schema.table.column` and each file URL that contains `text`, ignoring case.
 * Queued jobs are included. Compressed or base64 content, such as a PDF's pages, is not decoded.
 */
export async function findStoredText(text) {
  return [...(await searchTables(text)), ...(await searchFiles(text))];
}
