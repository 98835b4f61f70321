import { randomUUID } from 'expo-crypto';
import * as scansService from '../../services/scans.service';
import { summarizeProduct } from '../../utils/summarizeProduct';
import { isPendingItem, OfflineQueue } from '../offlineQueue';
import { addConfirmedScans, removeConfirmedScan } from './scanHistoryStore';

async function sendScans(scans) {
  const { items } = await scansService.recordScans(
    // Items that version 1.0 queued have no `isProductChosen`.
    scans.map(({ id, code, gtin, serial, at, product, isProductChosen = true }) => ({
      id,
      code,
      gtin,
      serial,
      at,
      materialNumber: isProductChosen ? product?.materialNumber : undefined,
    })),
  );
  return items;
}

/** Sends a pending scan before its deletion, so that the server awards its point. */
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

/** An item has the fields of `Scan` that the history shows. */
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

/**
 * Returns the queued item. With the `id` of an earlier scan, it replaces that one in the queue, or
 * refines it on the server if it was already sent.
 */
export function enqueueScan(userId, scan) {
  const item = {
    id: scan.id ?? randomUUID(),
    code: scan.code,
    gtin: scan.gtin,
    serial: scan.serial,
    at: scan.at ?? new Date().toISOString(),
    pendingSync: true,
    product: scan.product && summarizeProduct(scan.product),
    serialRecord: scan.serialRecord,
    alternativeProducts: scan.alternativeProducts?.map(summarizeProduct),
    isProductChosen: scan.isProductChosen ?? false,
  };
  scanQueue.saveItem(userId, item);
  return item;
}
