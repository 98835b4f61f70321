import { readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { subHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import {
  FileStorage,
  UPLOAD_DIRECTORY_NAME,
  Visibility,
} from '../../../src/infrastructure/files/file-storage.js';
import { countFiles, getStoragePath } from '../../support/stored-files.js';
import {
  createClient,
  runScheduledTask,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

function saveFile(visibility, extension) {
  return testServer.application
    .get(FileStorage)
    .saveBuffer(visibility, extension, Buffer.from('0123456789'));
}

async function createSignedUrl() {
  return testServer.application
    .get(FileStorage)
    .signUrl(await saveFile(Visibility.PRIVATE, '.jpg'));
}

describe('a public file', () => {
  it('supports Range', async () => {
    const url = await saveFile(Visibility.PUBLIC, '.mp4');

    const response = await createClient().get(url).set('Range', 'bytes=2-4');

    expect([response.status, response.body.toString()]).toEqual([206, '234']);
  });

  it.each([
    ['.svg', 'attachment'],
    ['.html', 'attachment'],
    ['.ifc', 'attachment'],
    ['.pdf', undefined],
  ])('with extension %s has Content-Disposition %s', async (extension, expected) => {
    const response = await createClient().get(await saveFile(Visibility.PUBLIC, extension));

    expect(response.headers['content-disposition']).toBe(expected);
  });

  it('returns NOT_FOUND when it does not exist', async () => {
    const response = await createClient().get('/files/missing.ifc');

    expect([response.status, response.body.code]).toEqual([404, 'NOT_FOUND']);
  });
});

describe('a private file', () => {
  it('is served with a valid signature', async () => {
    const response = await createClient().get(await createSignedUrl());

    expect(response.body.toString()).toBe('0123456789');
  });

  it('is refused after an hour', async () => {
    const url = await createSignedUrl();
    testServer.clock.advanceTime({ hours: 1 });

    expect((await createClient().get(url)).status).toBe(404);
  });

  it('is refused with an altered expiry', async () => {
    const url = await createSignedUrl();

    expect((await createClient().get(url.replace('expires=', 'expires=9'))).status).toBe(404);
  });

  it('is not reachable through the public route', async () => {
    const url = await saveFile(Visibility.PRIVATE, '.jpg');

    expect((await createClient().get(`/files/${encodeURIComponent(`..${url}`)}`)).status).toBe(400);
  });
});

it('deletes an upload that a crash left behind, and keeps one in progress', async () => {
  const directory = getStoragePath(UPLOAD_DIRECTORY_NAME);
  for (const [fileName, ageHours] of Object.entries({ abandoned: 25, active: 1 })) {
    const modifiedAt = subHours(testServer.clock.getCurrentTime(), ageHours);
    await writeFile(path.join(directory, fileName), 'content');
    await utimes(path.join(directory, fileName), modifiedAt, modifiedAt);
  }

  await runScheduledTask('deleteAbandonedUploads');

  expect(await readdir(directory)).toEqual(['active']);
});

it('keeps no partial file when the disk fills up during a write', async () => {
  const fileCount = await countFiles(Visibility.PUBLIC);
  function* generateContent() {
    yield 'First block';
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  }

  const result = testServer.application
    .get(FileStorage)
    .saveBuffer(Visibility.PUBLIC, '.pdf', generateContent());

  await expect(result).rejects.toMatchObject({ code: 'ENOSPC' });
  expect(await countFiles(Visibility.PUBLIC)).toBe(fileCount);
});
