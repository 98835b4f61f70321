import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createSerial, createSparePart } from '../factories/catalog.js';
import { createPhoto, createTicket } from '../factories/tickets.js';
import { createSilverOwner, createWarranty } from '../factories/warranties.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../support/databases.js';
import { MAIN_PATH, startServerProcess } from '../support/server-process.js';
import { createClient, testServer, useTestServer } from '../support/test-server.js';

const MANUAL_URL = new URL('../../../../docs/deployment.md', import.meta.url);

const original = {};
const restored = {};

useTestServer();

/** Runs the first shell block below `heading`, so that the manual's own commands are tested. */
async function runDocumentedCommands(heading, environment) {
  const manual = await readFile(MANUAL_URL, 'utf8');
  const [, script] = new RegExp(`## ${heading}\n.*?\`\`\`sh\n(.*?)\`\`\``, 's').exec(manual);
  await promisify(execFile)('sh', ['-ec', script], {
    cwd: restored.directory,
    env: { ...process.env, ...environment },
  });
}

beforeAll(async () => {
  original.owner = await createSilverOwner();
  original.serialRecord = await createSerial();
  original.sparePart = await createSparePart({ name: 'Füllventil' });
  original.warranty = await createWarranty(original.owner);
  original.ticket = await createTicket(original.owner, {
    photos: [await createPhoto().toBuffer()],
  });

  restored.directory = await mkdtemp(path.join(tmpdir(), 'fitterly-restored-'));
  restored.databaseName = await createDatabase();
  const environment = {
    ...testServer.environment,
    DATABASE_URL: getDatabaseUrl(restored.databaseName),
    STORAGE_DIRECTORY: restored.directory,
  };
  await runDocumentedCommands('Backup', testServer.environment);
  await runDocumentedCommands('Restore', environment);
  restored.server = await startServerProcess(MAIN_PATH, environment);
  testServer.url = restored.server.url;
});

afterAll(async () => {
  await restored.server?.stopServer();
  await dropDatabase(restored.databaseName);
  await rm(restored.directory, { recursive: true });
});

describe('a server on a restored backup', () => {
  it('looks up a serial for a user who was signed in', async () => {
    const { serial } = original.serialRecord;

    const response = await createClient(original.owner)
      .get('/products/lookup')
      .query({ code: serial });

    expect(response.body.serialRecord.serial).toBe(serial);
  });

  it('searches spare parts', async () => {
    const response = await createClient(original.owner)
      .get('/spare-parts')
      .query({ q: 'fuellventil' });

    expect(response.body.items).toMatchObject([{ partNumber: original.sparePart.partNumber }]);
  });

  it("serves a ticket's photo", async () => {
    const { body } = await createClient(original.owner).get(`/tickets/${original.ticket.id}`);

    const response = await createClient().get(body.messages[0].photoUrls[0]);

    expect(response).toMatchObject({ status: 200, type: 'image/jpeg' });
  });

  it('delivers a mail that was queued', async () => {
    await expect
      .poll(() => testServer.inbox.listMails(original.warranty.consumerEmail))
      .toHaveLength(1);
  });

  it('accepts a new write', async () => {
    const warranty = await createWarranty(original.owner, { serial: original.serialRecord.serial });

    expect(warranty.extraYears).toBe(1);
  });
});
