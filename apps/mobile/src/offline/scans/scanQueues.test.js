import { waitFor } from '@testing-library/react-native';
import { getCollection } from '../../../test/fake-api/collections';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser, createToken } from '../../../test/fake-api/routes/auth';
import { addScan, listScans } from '../../../test/fake-api/routes/scans';
import { testDevice } from '../../../test/testDevice';
import { apiClient } from '../../api/apiClient';
import { endSession, startSession } from '../../auth/sessionStore';
import { clearUserData } from '../clearUserData';
import { restorePersistentStores } from '../persistentStore';
import { getHistory, refreshConfirmedScans } from './scanHistoryStore';
import { enqueueScan, scanDeletionQueue, scanQueue } from './scanQueues';

const BATCH_ROUTE = 'POST /scans';
const REJECTED_CODE = 'BINARY\0DATA';

let user;

function signInUser(account) {
  startSession({ token: createToken(account), user: account });
  return account;
}

function listBatchSizes() {
  return fakeApi.listRequests(BATCH_ROUTE).map(({ body }) => body.items.length);
}

function waitForRequest(route) {
  return waitFor(() => expect(fakeApi.listRequests(route)).toHaveLength(1));
}

function deleteScan({ id }) {
  scanDeletionQueue.addItem(user.id, { id });
  return scanDeletionQueue.synchronizeItems();
}

beforeEach(async () => {
  await restorePersistentStores(testDevice.fileSystem);
  user = signInUser(addUser());
});

describe('sending scans', () => {
  it('stores a scan on the phone without a request', async () => {
    const scan = enqueueScan(user.id, { code: 'CODE01' });

    await restorePersistentStores(testDevice.fileSystem);

    expect(scanQueue.getItems(user.id)).toEqual([scan]);
    expect(listBatchSizes()).toEqual([]);
  });

  it('sends 150 pending scans in two batches, and keeps 100 in the history', async () => {
    Array.from({ length: 150 }, (value, index) => enqueueScan(user.id, { code: `CODE${index}` }));

    await Promise.all([scanQueue.synchronizeItems(), scanQueue.synchronizeItems()]);

    expect(listBatchSizes()).toEqual([100, 50]);
    expect(listScans(user)).toHaveLength(150);
    expect(scanQueue.getItems(user.id)).toEqual([]);
    expect(getHistory(user.id).scans).toHaveLength(100);
  });

  it.each([
    ['hangs', () => fakeApi.delayNextResponse(BATCH_ROUTE)],
    ['is lost', () => fakeApi.dropNextResponse(BATCH_ROUTE)],
  ])('repeats a scan under its ID if the response %s', async (description, injectFault) => {
    const { id } = enqueueScan(user.id, { code: 'CODE01' });
    injectFault();
    const shortTimeout = jest.replaceProperty(apiClient.defaults, 'timeout', 300);
    await scanQueue.synchronizeItems();
    shortTimeout.restore();
    expect(scanQueue.getItems(user.id)).toHaveLength(1);

    await scanQueue.synchronizeItems();

    expect(listScans(user)).toMatchObject([{ id }]);
    expect(getHistory(user.id).scans).toMatchObject([{ id }]);
  });

  it('keeps a rejected scan with its reason, and does not send it again', async () => {
    ['CODE01', REJECTED_CODE, 'CODE03'].forEach((code) => enqueueScan(user.id, { code }));

    await scanQueue.synchronizeItems();
    await scanQueue.synchronizeItems();

    expect(listBatchSizes()).toEqual([3]);
    expect(listScans(user)).toHaveLength(2);
    expect(scanQueue.getItems(user.id)).toMatchObject([
      { code: REJECTED_CODE, errorCode: 'VALIDATION_FAILED' },
    ]);
  });

  it('keeps a scan for which the response has no result', async () => {
    const scan = enqueueScan(user.id, { code: 'CODE01' });
    fakeApi.interceptNextResponse(BATCH_ROUTE, ({ response }) => response.end('{"items":[]}'));

    await scanQueue.synchronizeItems();

    expect(scanQueue.getItems(user.id)).toEqual([scan]);
  });

  it('replaces an unsent scan that has the same ID', () => {
    const scan = enqueueScan(user.id, { code: 'CODE01' });

    enqueueScan(user.id, { ...scan, serial: 'AB123456' });

    expect(scanQueue.getItems(user.id)).toEqual([{ ...scan, serial: 'AB123456' }]);
  });

  it.each([
    ['a chosen product', { isProductChosen: true }, '450.100'],
    ['a product that the phone matched', {}, undefined],
  ])('sends materialNumber only as a choice: %s', async (description, fields, expectedNumber) => {
    enqueueScan(user.id, { code: 'CODE01', product: { materialNumber: '450.100' }, ...fields });

    await scanQueue.synchronizeItems();

    expect(fakeApi.listRequests(BATCH_ROUTE)[0].body.items[0].materialNumber).toBe(expectedNumber);
  });

  it('sends a scan again whose product is chosen while its request is in flight', async () => {
    const scan = enqueueScan(user.id, { code: 'CODE01' });
    const releaseResponse = fakeApi.delayNextResponse(BATCH_ROUTE);
    scanQueue.synchronizeItems();
    await waitForRequest(BATCH_ROUTE);

    enqueueScan(user.id, {
      ...scan,
      product: { materialNumber: '450.100' },
      isProductChosen: true,
    });
    releaseResponse();
    await scanQueue.synchronizeItems();

    expect(fakeApi.listRequests(BATCH_ROUTE)[1].body.items).toMatchObject([
      { id: scan.id, materialNumber: '450.100' },
    ]);
  });

  it('keeps a scan pending after a 429', async () => {
    const scan = enqueueScan(user.id, { code: 'CODE01' });
    fakeApi.refuseNextRequest(BATCH_ROUTE, 429, { code: 'RATE_LIMITED', retryAfter: 1 });

    await scanQueue.synchronizeItems();

    expect(scanQueue.getItems(user.id)).toEqual([scan]);
  });

  it('also sends a scan that is made during a synchronization', async () => {
    enqueueScan(user.id, { code: 'CODE01' });
    const releaseResponse = fakeApi.delayNextResponse(BATCH_ROUTE);
    const synchronization = scanQueue.synchronizeItems();
    await waitForRequest(BATCH_ROUTE);

    enqueueScan(user.id, { code: 'CODE02' });
    releaseResponse();
    await synchronization;

    expect(listScans(user)).toMatchObject([{ code: 'CODE01' }, { code: 'CODE02' }]);
  });
});

describe('changing accounts', () => {
  it('sends a pending scan only under the account that made it', async () => {
    enqueueScan(user.id, { code: 'FIRST1' });
    endSession();
    const otherUser = signInUser(addUser());
    enqueueScan(otherUser.id, { code: 'SECOND' });
    await scanQueue.synchronizeItems();

    endSession();
    signInUser(user);
    await scanQueue.synchronizeItems();

    expect(listScans(otherUser)).toMatchObject([{ code: 'SECOND' }]);
    expect(listScans(user)).toMatchObject([{ code: 'FIRST1' }]);
  });

  it('keeps a pending scan when the session expires', async () => {
    const scan = enqueueScan(user.id, { code: 'CODE01' });
    fakeApi.refuseNextRequest(BATCH_ROUTE, 401, { code: 'UNAUTHENTICATED' });

    await scanQueue.synchronizeItems();

    expect(scanQueue.getItems(user.id)).toEqual([scan]);
  });

  it('clears the history on sign-out, and a late response does not restore it', async () => {
    await refreshConfirmedScans(user.id);
    enqueueScan(user.id, { code: 'CODE01' });
    const releaseResponse = fakeApi.delayNextResponse(BATCH_ROUTE);
    const synchronization = scanQueue.synchronizeItems();
    await waitForRequest(BATCH_ROUTE);

    endSession();
    await clearUserData(testDevice, user.id);
    releaseResponse();
    await synchronization;

    expect(getHistory(user.id).scans).toBeNull();
  });
});

describe('deleting scans', () => {
  it('sends a deleted pending scan before its deletion', async () => {
    const scan = enqueueScan(user.id, { code: 'CODE01' });
    await deleteScan(scan);

    await scanQueue.synchronizeItems();

    await waitFor(() => expect(scanDeletionQueue.getItems(user.id)).toEqual([]));
    expect(getCollection('scans')).toMatchObject([{ id: scan.id, isDeleted: true }]);
    expect(getHistory(user.id).scans).toEqual([]);
  });

  it('deletes a rejected scan', async () => {
    const scan = enqueueScan(user.id, { code: REJECTED_CODE });
    await scanQueue.synchronizeItems();

    await deleteScan(scan);

    expect(scanQueue.getItems(user.id)).toEqual([]);
    expect(scanDeletionQueue.getItems(user.id)).toEqual([]);
  });

  it('does not restore a deleted scan from an older list response', async () => {
    const scan = addScan(user, { code: 'CODE01' });
    const releaseResponse = fakeApi.delayNextResponse('GET /scans');
    const refresh = refreshConfirmedScans(user.id);
    await waitForRequest('GET /scans');

    await deleteScan(scan);
    releaseResponse();
    await refresh;

    expect(getHistory(user.id).scans).toEqual([]);
  });
});
