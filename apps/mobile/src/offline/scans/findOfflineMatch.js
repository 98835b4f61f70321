import { normalizeIdentifier } from '../../utils/normalizeIdentifier';
import { findOfflineProducts } from '../catalog/offlineLookup';
import { getHistory } from './scanHistoryStore';
import { scanQueue } from './scanQueues';

/** The snapshot has no serials, so the phone knows only those of the account's earlier scans. */
function findSerialRecord(userId, serial) {
  const serialKey = normalizeIdentifier(serial);
  const serialRecords = [
    ...scanQueue.getItems(userId).flatMap((scan) => scan.serialRecord ?? []),
    ...getHistory(userId).serialRecords,
  ];
  return serialRecords.find((record) => record.serial === serialKey) ?? null;
}

/**
 * Resolves a code in the server's order: GTIN, serial, material number. Resolves to a lookup result
 * with product summaries, or to null.
 */
export async function findOfflineMatch(fileSystem, userId, { code, gtin, serial }) {
  const serialRecord = findSerialRecord(userId, serial ?? code);
  const products = await findOfflineProducts(fileSystem, userId, {
    gtin,
    materialNumber: findSerialRecord(userId, code)?.materialNumber ?? code,
  });
  if (products.length === 0) {
    return null;
  }
  const serialProduct = products.find(
    (product) => product.materialNumber === serialRecord?.materialNumber,
  );
  return serialProduct
    ? { product: serialProduct, serialRecord, alternativeProducts: [] }
    : { product: products[0], serialRecord: null, alternativeProducts: products.slice(1) };
}
