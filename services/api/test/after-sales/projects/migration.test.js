import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../support/databases.js';

const [COMPANY_ID, OTHER_COMPANY_ID, AUTHOR_ID, COLLEAGUE_ID] = [...'abcd'].map((digit) =>
  '00000000-0000-0000-0000-000000000000'.replaceAll('0', digit),
);

// Only the keys of the tables that the two migrations refer to.
const REFERENCED_TABLES = `
  CREATE EXTENSION pg_trgm;
  CREATE TABLE companies (id uuid PRIMARY KEY);
  CREATE TABLE users (id uuid PRIMARY KEY);
  CREATE TABLE products (id integer PRIMARY KEY);
  CREATE TABLE serials (serial text COLLATE "C" PRIMARY KEY);
  CREATE TABLE warranty_extensions ();
  INSERT INTO companies VALUES ('${COMPANY_ID}'), ('${OTHER_COMPANY_ID}');
  INSERT INTO users VALUES ('${AUTHOR_ID}'), ('${COLLEAGUE_ID}');
  INSERT INTO serials VALUES ('SN0'), ('SN1');`;

const RECORD = {
  companyId: COMPANY_ID,
  userId: AUTHOR_ID,
  installDate: '2026-06-01',
  name: 'Eva Lang',
  email: 'eva@home.example',
  note: null,
};
const ERASED = { name: null, email: null };

let databaseName;
let client;

beforeAll(async () => {
  databaseName = await createDatabase();
  client = new pg.Client(getDatabaseUrl(databaseName));
  await client.connect();
  await client.query(REFERENCED_TABLES);
  await applyMigration('0180_installation_records');
});

afterAll(async () => {
  await client.end();
  await dropDatabase(databaseName);
});

async function applyMigration(name) {
  await client.query(
    await readFile(new URL(`../../../migrations/${name}.sql`, import.meta.url), 'utf8'),
  );
}

/** Stores `records` as version 1.0 did, and returns the projects that the migration makes of them. */
async function migrateRecords(records) {
  await client.query('BEGIN');
  try {
    for (const [index, fields] of records.entries()) {
      await client.query(
        `INSERT INTO installation_records (company_id, user_id, install_date, consumer_name,
           consumer_email, note, serial, created_at, id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, to_timestamp($8), gen_random_uuid())`,
        [...Object.values({ ...RECORD, ...fields }), `SN${index}`, index],
      );
    }
    await applyMigration('0290_projects');
    const { rows } = await client.query(
      `SELECT consumer_name AS name, consumer_email AS email, note, project.user_id AS "userId",
         array_agg(record.user_id ORDER BY serial) AS "recordUserIds"
       FROM projects project JOIN installation_records record ON project_id = project.id
       GROUP BY project.id ORDER BY project.created_at`,
    );
    return rows;
  } finally {
    await client.query('ROLLBACK');
  }
}

it("joins one consumer's records, and keeps each author", async () => {
  const projects = await migrateRecords([
    { note: 'Lindenweg 4' },
    { note: 'Lindenweg 4', userId: COLLEAGUE_ID, installDate: '2026-06-09' },
  ]);

  expect(projects).toEqual([
    {
      name: 'Eva Lang',
      email: 'eva@home.example',
      note: 'Lindenweg 4',
      userId: AUTHOR_ID,
      recordUserIds: [AUTHOR_ID, COLLEAGUE_ID],
    },
  ]);
});

it('keeps different notes with their serials', async () => {
  const projects = await migrateRecords([
    { email: null, note: 'Kitchen' },
    { email: null, note: 'Guest WC' },
  ]);

  expect(projects).toMatchObject([{ note: 'SN0: Kitchen\nSN1: Guest WC' }]);
});

it.each([
  ['different companies', {}, { companyId: OTHER_COMPANY_ID }],
  ['different names', {}, { name: 'Jan Lang' }],
  ['different e-mail addresses', {}, { email: null }],
  [
    'different dates and no e-mail address',
    { email: null },
    { email: null, installDate: '2026-06-02' },
  ],
  ['erased consumers and authors', ERASED, { ...ERASED, userId: null }],
  ['notes that exceed the limit together', { note: 'a'.repeat(600) }, { note: 'b'.repeat(600) }],
])('gives records with %s a project each', async (description, ...records) => {
  const expectedProjects = records
    .map((fields) => ({ ...RECORD, ...fields }))
    .map(({ name, email, note, userId }) => ({ name, email, note, userId }));

  expect(await migrateRecords(records)).toMatchObject(expectedProjects);
});
