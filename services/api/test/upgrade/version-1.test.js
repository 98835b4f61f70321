import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { beforeEach, expect, inject, it } from 'vitest';
import { SessionsService } from '../../src/infrastructure/access/sessions.service.js';
import { migrateDatabase } from '../../src/infrastructure/database/migrations.js';
import { createSession } from '../factories/accounts.js';
import { createDatabase, getDatabaseUrl } from '../support/databases.js';
import { createClient, testServer, useTestServer } from '../support/test-server.js';

const VERSION_1_MIGRATION_COUNT = 24;

function readFixture(fileName) {
  return readFileSync(path.join(import.meta.dirname, fileName), 'utf8');
}

/** A list shows the thumbnail of the file that version 1 showed in full. */
function parseResponse(json) {
  return JSON.parse(json.replaceAll('/thumbnails/', '/files/'));
}

// What version 1 answered, per path, for the rows of version-1.sql.
const { recordedAt, ownerId, administratorId, responses } = parseResponse(
  readFixture('version-1-responses.json'),
);

async function createUpgradedDatabase() {
  const databaseName = await createDatabase(inject('templateName'));
  const dbClient = new pg.Client(getDatabaseUrl(databaseName));
  await dbClient.connect();
  await runner({
    dbClient,
    dir: path.resolve(import.meta.dirname, '../../migrations'),
    direction: 'up',
    count: VERSION_1_MIGRATION_COUNT,
    migrationsTable: 'schema_migrations',
    log: () => {},
  });
  await dbClient.query(readFixture('version-1.sql'));
  await dbClient.end();
  await migrateDatabase(getDatabaseUrl(databaseName));
  return databaseName;
}

useTestServer({}, createUpgradedDatabase);

let owner;
let administrator;

beforeEach(async () => {
  const { application, clock, database } = testServer;
  clock.setTime(recordedAt);
  owner = await createSession({ id: ownerId });
  administrator = {
    token: await application
      .get(SessionsService)
      .createAdministratorSession(database, administratorId),
  };
});

async function getBody(requestPath) {
  const client = createClient(requestPath.startsWith('/admin') ? administrator : owner);
  return parseResponse((await client.get(requestPath).expect(200)).text);
}

it.each(Object.keys(responses))('GET %s has all that version 1 answered', async (requestPath) => {
  expect(await getBody(requestPath)).toMatchObject(responses[requestPath]);
});

it('has a project for each installation record', async () => {
  const { items } = await getBody('/projects');

  expect(items.map((project) => project.consumerName).sort()).toEqual([
    'Eva Müller',
    'Theo Brandt',
  ]);
});

it('finds a part by the name of its product', async () => {
  const { items } = await getBody('/spare-parts?q=Lumera+cartridge');

  expect(items.map((part) => part.partNumber).sort()).toEqual(['0200', '0300']);
});

it('keeps the markers of an exploded drawing', async () => {
  const { explodedDrawings } = await getBody('/products/44010100');

  expect(explodedDrawings).toMatchObject([{ markers: [{ position: '1' }] }]);
});

it('verifies only the Gold company, and formats the British postcode', async () => {
  expect((await getBody('/admin/companies?sort=name')).items).toMatchObject([
    { status: 'Gold', isVerified: true },
    { status: 'Bronze', isVerified: false, postcode: 'SW1A 1AA' },
  ]);
});

it('redacts an open customer request again', async () => {
  const { items } = await getBody('/customer-requests?state=offered');

  expect(items[0].description).toMatch(/^Please call \D+9am to 5pm$/);
});
