import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { fakeApi } from '../../test/fake-api/fakeApi';
import { addUser, createToken } from '../../test/fake-api/routes/auth';
import { testDevice } from '../../test/testDevice';
import { startSession } from '../auth/sessionStore';
import { parseScanCode } from '../utils/parseScanCode';
import { restorePersistentStores } from './persistentStore';
import { enqueueChange, projectQueue } from './projects/projectQueue';
import { enqueueScan, scanQueue } from './scans/scanQueues';

const DAY_COUNT = 31;
const SCANS_PER_DAY = 200;
const RECORDS_PER_DAY = 100;
const PRODUCT = {
  materialNumber: '410.101.00.1',
  name: 'Einhand-Waschtischbatterie mit Zugstangen-Ablaufgarnitur, Größe M',
  series: 'Lumera',
  finish: 'Edelstahl gebürstet',
  category: 'Waschtischarmaturen',
  imageUrl: `/thumbnails/${'0'.repeat(64)}.jpg`,
};

/** Repeats the only item of `queue` in one write, which is faster than enqueuing each. */
function fillQueue(queue, userId, itemCount) {
  const [item] = queue.getItems(userId);
  queue.setItems(
    userId,
    Array.from({ length: itemCount }, () => ({ ...item, id: randomUUID() })),
  );
  return queue.latestWrite;
}

beforeEach(() => restorePersistentStores(testDevice.fileSystem));

it('restores a month of offline scans and records under Android’s limits', async () => {
  const user = addUser();
  enqueueScan(user.id, { ...parseScanCode('010952100000001821AB12345678'), product: PRODUCT });
  enqueueChange(user, {
    type: 'createRecord',
    projectId: randomUUID(),
    recordId: randomUUID(),
    consumerName: 'Hausverwaltung Müller',
    fields: { serial: 'AB12345678', installDate: '2027-01-08' },
    preview: { product: PRODUCT },
  });
  await fillQueue(scanQueue, user.id, DAY_COUNT * SCANS_PER_DAY);
  await fillQueue(projectQueue, user.id, DAY_COUNT * RECORDS_PER_DAY);

  await restorePersistentStores(testDevice.fileSystem);

  expect(scanQueue.getItems(user.id).length).toBe(DAY_COUNT * SCANS_PER_DAY);
  expect(projectQueue.getItems(user.id).length).toBe(DAY_COUNT * RECORDS_PER_DAY);
});

it('sends the scans that version 1.0 queued in AsyncStorage, with their chosen product', async () => {
  const user = addUser();
  const scan = { id: randomUUID(), code: '9521000000018', at: '2027-01-08T09:00:00.000Z' };
  const items = [{ ...scan, pendingSync: true, product: PRODUCT }];
  await AsyncStorage.setItem(
    'fitterly.scanQueue',
    JSON.stringify({ version: 1, state: { itemsByAccount: { [user.id]: items } } }),
  );
  await restorePersistentStores(testDevice.fileSystem);
  startSession({ token: createToken(user), user });

  await scanQueue.synchronizeItems();

  expect(fakeApi.listRequests('POST /scans')).toMatchObject([
    { body: { items: [{ ...scan, materialNumber: PRODUCT.materialNumber }] } },
  ]);
});

describe('the AsyncStorage of the tests', () => {
  it('cannot read a value above 2 MB', async () => {
    await AsyncStorage.setItem('key', 'x'.repeat(2.2e6));

    await expect(AsyncStorage.getItem('key')).rejects.toThrow('CursorWindow');
  });

  it('cannot hold more than 6 MB', async () => {
    await AsyncStorage.multiSet(['a', 'b', 'c'].map((key) => [key, 'x'.repeat(2e6)]));

    await expect(AsyncStorage.setItem('d', 'x'.repeat(1e6))).rejects.toThrow('SQLITE_FULL');
  });
});
