import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser, createToken } from '../../../test/fake-api/routes/auth';
import { listInstallationRecords } from '../../../test/fake-api/routes/installationRecords';
import { addProduct, addSerial } from '../../../test/fake-api/routes/products';
import { startSession } from '../../auth/sessionStore';
import { restorePersistentStores } from '../persistentStore';
import { enqueueRecordChange, listQueuedRecords, recordQueue } from './recordQueue';

const CREATE_ROUTE = 'POST /installation-records';

let user;
let record;

beforeEach(async () => {
  await restorePersistentStores();
  user = addUser();
  startSession({ token: createToken(user), user });
  record = {
    id: randomUUID(),
    companyId: user.companyId,
    serial: 'AB123456',
    installDate: '2026-03-01',
    consumerName: 'Eva Lang',
  };
  addSerial(addProduct(), record.serial);
});

function sendChange(operation, fields) {
  enqueueRecordChange(user.id, operation, { ...record, ...fields });
  return recordQueue.activeRun;
}

it.each([
  ['replace', [{ consumerName: 'Eva Lange' }]],
  ['delete', []],
])('applies %s while the creation is in flight', async (operation, expectedRecords) => {
  const releaseResponse = fakeApi.delayNextResponse(CREATE_ROUTE);
  sendChange('create');
  await waitFor(() => expect(listInstallationRecords()).toHaveLength(1));

  const synchronization = sendChange(operation, { consumerName: 'Eva Lange' });
  releaseResponse();
  await synchronization;

  expect(listInstallationRecords()).toMatchObject(expectedRecords);
  expect(recordQueue.getItems(user.id)).toEqual([]);
});

it('applies a correction after the response to the creation was lost', async () => {
  fakeApi.dropNextResponse(CREATE_ROUTE);
  await sendChange('create');

  await sendChange('replace', { consumerName: 'Eva Lange' });

  expect(listInstallationRecords()).toMatchObject([{ consumerName: 'Eva Lange' }]);
});

it.each([
  ['installDate', 'INVALID_INSTALL_DATE'],
  ['consumerEmail', 'INVALID_CONSUMER_EMAIL'],
  ['note', 'VALIDATION_FAILED'],
])('keeps a record whose %s is refused, as %s', async (fieldName, errorCode) => {
  fakeApi.refuseNextRequest(CREATE_ROUTE, 400, {
    code: 'VALIDATION_FAILED',
    fieldErrors: { [fieldName]: 'Invalid' },
  });

  await sendChange('create');

  expect(listQueuedRecords(recordQueue.getItems(user.id))).toMatchObject([
    { ...record, errorCode },
  ]);
});

it.each([
  [404, 'SERIAL_NOT_FOUND'],
  [500, 'INTERNAL_ERROR'],
])('sends the next record after a %i', async (status, code) => {
  const nextRecordId = randomUUID();
  fakeApi.refuseNextRequest(CREATE_ROUTE, status, { code });
  recordQueue.addItem(user.id, { id: randomUUID(), operation: 'create', record });

  await sendChange('create', { id: nextRecordId });

  expect(listInstallationRecords()).toMatchObject([{ id: nextRecordId }]);
  expect(recordQueue.getItems(user.id)).toMatchObject([{ record }]);
});

it('sends a record again after a 503', async () => {
  fakeApi.refuseNextRequest(CREATE_ROUTE, 503, { code: 'SERVICE_UNAVAILABLE' });
  await sendChange('create');

  await recordQueue.synchronizeItems();

  expect(listInstallationRecords()).toHaveLength(1);
});

it.each(['INSTALLATION_RECORD_DELETED', 'CONSUMER_ERASED'])(
  'drops a correction on %s',
  async (code) => {
    fakeApi.refuseNextRequest('PUT /installation-records/{id}', 409, { code });

    await sendChange('replace');

    expect(recordQueue.getItems(user.id)).toEqual([]);
  },
);

it("withholds a record from the account's previous company", async () => {
  await sendChange('create', { companyId: randomUUID() });

  expect(fakeApi.listRequests(CREATE_ROUTE)).toEqual([]);
  expect(recordQueue.getItems(user.id)).toMatchObject([{ errorCode: 'COMPANY_CHANGED' }]);
});
