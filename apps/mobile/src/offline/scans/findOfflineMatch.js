import { normalizeIdentifier } from '../../utils/normalizeIdentifier';
import { findOfflineProducts } from '../library/offlineProducts';
import { getHistory } from './scanHistoryStore';
import { scanQueue } from './scanQueues';

function findSerialRecord(userId, serial) {
  const serialKey = normalizeIdentifier(serial);
  const serialRecords = [
    ...scanQueue.getItems(userId).flatMap((scan) => scan.serialRecord ?? []),
    ...getHistory(userId).serialRecords,
  ];
  return serialRecords.find((record) => record.serial === serialKey) ?? null;
}

function createMatch(entries, serialRecord) {
  if (entries.length === 0) {
    return null;
  }
  const products = entries.map(({ materialNumber, name, category, imageUrl }) => ({
    materialNumber,
    name,
    category,
    imageUrl,
  }));
  const serialProduct = products.find(
    (product) => product.materialNumber === serialRecord?.materialNumber,
  );
  return serialProduct
    ? { product: serialProduct, serialRecord, alternativeProducts: [] }
    : { product: products[0], serialRecord: null, alternativeProducts: products.slice(1) };
}

/**
 * Resolves a code against the products on the phone, in the server's order: GTIN, serial, material
 * number. Returns a lookup result with product summaries, or null.
 */
export function findOfflineMatch(userId, { code, gtin, serial }) {
  const gtinEntries = findOfflineProducts(userId, { gtin });
  if (gtinEntries.length > 0) {
    return createMatch(gtinEntries, serial && findSerialRecord(userId, serial));
  }
  const serialRecord = findSerialRecord(userId, code);
  const materialNumber = serialRecord?.materialNumber ?? code;
  return createMatch(findOfflineProducts(userId, { materialNumber }), serialRecord);
}
