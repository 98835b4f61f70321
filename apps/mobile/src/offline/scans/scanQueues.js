import { randomUUID } from 'expo-crypto';
import * as scansService from '../../services/scans.service';
import { isPendingItem, OfflineQueue } from '../offlineQueue';
import { addConfirmedScans, removeConfirmedScan } from './scanHistoryStore';

async function sendScans(scans) {
  const { items } = await scansService.recordScans(
    scans.map(({ id, code, gtin, serial, at, product }) => ({
      id,
      code,
      gtin,
      serial,
      at,
      materialNumber: product?.materialNumber,
    })),
  );
  return items;
}

/** Waits for a pending scan to be sent first, because a deletion must not cost its point. */
async function sendDeletion([{ id }], userId) {
  if (scanQueue.getItems(userId).some((scan) => scan.id === id && isPendingItem(scan))) {
    return [];
  }
  try {
    await scansService.deleteScan(id);
  } catch (error) {
    // The server has no record of a scan that it rejected.
    if (error.code !== 'NOT_FOUND') {
      throw error;
    }
  }
  return [{ id }];
}

async function removeDeletedScans(results, userId) {
  for (const { id } of results) {
    scanQueue.removeItem(userId, id);
    await removeConfirmedScan(userId, id);
  }
}

/** Each item has the `id` of the scan to delete. */
export const scanDeletionQueue = new OfflineQueue({
  name: 'scanDeletionQueue',
  batchSize: 1,
  sendItems: sendDeletion,
  onAccepted: removeDeletedScans,
});

/** An item gains `product` and `serialRecord` when a lookup identifies it. */
export const scanQueue = new OfflineQueue({
  name: 'scanQueue',
  sendItems: sendScans,
  onAccepted: (results, userId) =>
    addConfirmedScans(
      userId,
      results.flatMap((result) => result.scan ?? []),
    ),
  onSynchronized: () => scanDeletionQueue.synchronizeItems(),
});

/** Replaces an unsent scan with the same `id`. Returns the queued item. */
export function enqueueScan(userId, { id = randomUUID(), code, gtin, serial }) {
  const scan = { id, code, gtin, serial, at: new Date().toISOString(), pendingSync: true };
  scanQueue.removeItem(userId, id);
  scanQueue.addItem(userId, scan);
  return scan;
}
