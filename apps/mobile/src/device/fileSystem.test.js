import { File } from 'expo-file-system';
import { fileSystem } from './fileSystem';

jest.mock('expo-file-system', () => {
  const contentsByUri = new Map();

  class MockDirectory {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get exists() {
      return this.list().length > 0;
    }
    list() {
      const uris = [...contentsByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
      return uris.map((uri) => new MockFile(uri));
    }
    delete() {
      this.list().forEach((file) => file.delete());
    }
  }

  class MockFile {
    static createDownloadTask = jest.fn();
    parentDirectory = { create: jest.fn() };

    constructor(...segments) {
      this.uri = segments.join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get exists() {
      return contentsByUri.has(this.uri);
    }
    get size() {
      return contentsByUri.get(this.uri).length;
    }
    async text() {
      return Buffer.from(contentsByUri.get(this.uri)).toString();
    }
    write(bytes) {
      contentsByUri.set(this.uri, bytes);
    }
    async move(destination, options) {
      if (destination.exists && !options?.overwrite) {
        throw new Error('Destination already exists');
      }
      destination.write(contentsByUri.get(this.uri));
      this.delete();
    }
    delete() {
      if (!contentsByUri.delete(this.uri)) {
        throw new Error('File does not exist');
      }
    }
  }

  return { Directory: MockDirectory, File: MockFile, Paths: { document: 'file:///documents' } };
});

const FILE_URL = 'https://api.example/files/manual.pdf';

it('reports a missing file or directory without an error', async () => {
  await fileSystem.deleteFile('missing/a.json');

  expect(await fileSystem.readText('missing/a.json')).toBeNull();
  expect(await fileSystem.getFileSize('missing/a.json')).toBeNull();
  expect(await fileSystem.listEntryNames('missing')).toEqual([]);
});

it('writes text as UTF-8, including a byte order mark', async () => {
  await fileSystem.writeText('exports/parts.csv', '\ufeffü');

  expect(await fileSystem.getFileSize('exports/parts.csv')).toBe(5);
});

it('overwrites the destination of a move', async () => {
  await fileSystem.writeText('stores/index.json', 'previous');
  await fileSystem.writeText('stores/index.tmp', 'next');

  await fileSystem.moveFile('stores/index.tmp', 'stores/index.json');

  expect(await fileSystem.listEntryNames('stores')).toEqual(['index.json']);
  expect(await fileSystem.readText('stores/index.json')).toBe('next');
});

it('downloads in a background session and reports the bytes written', async () => {
  const onProgress = jest.fn();
  File.createDownloadTask.mockImplementation((url, file, options) => ({
    downloadAsync: async () => options.onProgress({ bytesWritten: 40, totalBytes: 80 }),
  }));

  await fileSystem.downloadFile(FILE_URL, 'library/manual.pdf', { onProgress });

  expect(File.createDownloadTask).toHaveBeenLastCalledWith(
    FILE_URL,
    expect.objectContaining({ uri: 'file:///documents/library/manual.pdf' }),
    expect.objectContaining({ sessionType: 'background' }),
  );
  expect(onProgress).toHaveBeenCalledWith(40);
});

it('rejects with the error of a failed task', async () => {
  File.createDownloadTask.mockReturnValue({
    downloadAsync: () => Promise.reject(new Error('HTTP 404')),
  });

  await expect(fileSystem.downloadFile(FILE_URL, 'manual.pdf')).rejects.toThrow('HTTP 404');
});

it('rejects on abort although the cancelled task never settles', async () => {
  const controller = new AbortController();
  File.createDownloadTask.mockReturnValue({ downloadAsync: () => new Promise(() => {}) });
  const download = fileSystem.downloadFile(FILE_URL, 'manual.pdf', { signal: controller.signal });

  controller.abort();

  await expect(download).rejects.toThrow('aborted');
  expect(File.createDownloadTask.mock.lastCall[2].signal.aborted).toBe(true);
});
