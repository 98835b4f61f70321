import { listDevicePaths } from '../../../test/downloads';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addProduct } from '../../../test/fake-api/routes/products';
import { testDevice } from '../../../test/testDevice';
import { restoreOfflineState } from '../restoreOfflineState';
import { renewSnapshot } from './renewSnapshot';
import { loadOfflineCatalog } from './snapshotFile';
import { getSnapshotFile, useSnapshotStore } from './snapshotStore';

const SNAPSHOT_ROUTE = 'GET /catalog-snapshot';

let fileSystem;

beforeEach(async () => {
  ({ fileSystem } = testDevice);
  await restoreOfflineState(fileSystem);
  addProduct({ name: 'Basin mixer' });
  await renewSnapshot(fileSystem);
});

async function listProductNames() {
  return (await loadOfflineCatalog(fileSystem)).snapshot.products.name;
}

it('keeps its file while the ETag is unchanged', async () => {
  const { path, etag } = getSnapshotFile();

  await renewSnapshot(fileSystem);

  expect(fakeApi.listRequests(SNAPSHOT_ROUTE)[1].headers['if-none-match']).toBe(etag);
  expect(listDevicePaths('catalog')).toEqual([path]);
});

it('replaces its file when the catalog has changed', async () => {
  addProduct({ name: 'Cistern' });

  await renewSnapshot(fileSystem);

  expect(await listProductNames()).toEqual(['Basin mixer', 'Cistern']);
  expect(listDevicePaths('catalog')).toHaveLength(1);
});

it.each([
  ['a cut connection', (response) => response.write('{"format', () => response.destroy())],
  ['a truncated body', (response) => response.end('{"formatVersion":1,')],
  ["a captive portal's page", (response) => response.end('<html>Sign in</html>')],
  ['an unknown formatVersion', (response) => response.end('{"formatVersion":99}')],
  ['status 503', (response) => response.writeHead(503).end()],
])('keeps the previous snapshot after %s', async (description, writeResponse) => {
  addProduct({ name: 'Cistern' });
  fakeApi.interceptNextResponse(SNAPSHOT_ROUTE, ({ response }) => writeResponse(response));

  await expect(renewSnapshot(fileSystem)).rejects.toThrow();

  expect(await listProductNames()).toEqual(['Basin mixer']);
});

it('keeps the previous snapshot when the storage is full', async () => {
  addProduct({ name: 'Cistern' });
  testDevice.controls.store.setState({ freeBytes: 0 });

  await expect(renewSnapshot(fileSystem)).rejects.toMatchObject({ code: 'STORAGE_FULL' });

  expect(await listProductNames()).toEqual(['Basin mixer']);
});

it('downloads an unchanged catalog again if its file is corrupt', async () => {
  const path = 'catalog/corrupt.json';
  await fileSystem.writeText(path, '{');
  useSnapshotStore.setState({ snapshotFile: { ...getSnapshotFile(), path } });
  await loadOfflineCatalog(fileSystem);

  await renewSnapshot(fileSystem);

  expect(await listProductNames()).toEqual(['Basin mixer']);
});
