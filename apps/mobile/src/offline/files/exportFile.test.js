import { testDevice } from '../../../test/testDevice';
import { exportFile } from './exportFile';

it('downloads a signed URL with its signature, and names the copy without it', async () => {
  const { fileSystem } = testDevice;
  const url = '/private-files/a1.pdf?expires=1&signature=abc';
  jest
    .spyOn(fileSystem, 'downloadFile')
    .mockImplementation((requestUrl, path) => fileSystem.writeText(path, requestUrl));

  const uri = await exportFile(
    fileSystem,
    { url, title: 'Certificate' },
    { signal: new AbortController().signal },
  );

  expect(uri).toBe('file:///documents/exports/a1.pdf/Certificate.pdf');
  expect(await fileSystem.readText('exports/a1.pdf/Certificate.pdf')).toContain(url);
});
