import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { findOfflineSparePart } from '../offline/catalog/offlineLookup';
import { findOfflineMatch } from '../offline/scans/findOfflineMatch';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { useDevice } from '../providers/DeviceProvider';
import * as catalogService from '../services/catalog.service';
import * as productsService from '../services/products.service';
import { normalizeIdentifier } from '../utils/normalizeIdentifier';
import { selectLookupResult } from '../utils/selectLookupResult';
import { productKeys } from './useProducts';

// A product that is on the phone is still looked up, because only the server knows its serials.
const OFFLINE_MATCH_TIMEOUT_MS = 1500;
const UNKNOWN_CODE_ERRORS = ['PRODUCT_NOT_FOUND', 'VALIDATION_FAILED'];
// Excludes web addresses and long texts.
const PART_KEY_PATTERN = /^[\p{L}\p{N}][^:]{0,59}$/u;

async function requestSparePart(code) {
  const partKey = normalizeIdentifier(code);
  if (!PART_KEY_PATTERN.test(partKey)) {
    return { outcome: 'unknown' };
  }
  try {
    return { outcome: 'sparePart', sparePart: await catalogService.getSparePart(partKey) };
  } catch (error) {
    return { outcome: error.isRetryable ? 'unreachable' : 'unknown' };
  }
}

/**
 * Returns `lookUpCode(scan)`, which takes a result of `parseScanCode` or of `BarcodeCamera`. It
 * resolves to the best of its candidates, with one `outcome`: `found` (with the fields of
 * `LookupResult`), `sparePart` (with `sparePart`), `unknown` or `unreachable`. A product that
 * only the phone has matched has `isOfflineResult`.
 */
export function useCodeLookup(requestOptions) {
  const queryClient = useQueryClient();
  const { fileSystem } = useDevice();
  const userId = useCurrentUser().id;

  async function lookUpOffline(candidate) {
    const match = await findOfflineMatch(fileSystem, userId, candidate);
    if (match) {
      return { outcome: 'found', isOfflineResult: true, ...match };
    }
    const sparePart = await findOfflineSparePart(fileSystem, userId, candidate.code);
    return sparePart ? { outcome: 'sparePart', sparePart } : { outcome: 'unreachable' };
  }

  async function lookUpCandidate({ code, gtin, serial }) {
    const offlineResult = await lookUpOffline({ code, gtin, serial });
    if (!onlineManager.isOnline()) {
      return offlineResult;
    }
    try {
      const result = await productsService.lookUpProduct(
        { code, gtin, serial },
        offlineResult.outcome === 'unreachable'
          ? requestOptions
          : { timeout: OFFLINE_MATCH_TIMEOUT_MS },
      );
      queryClient.setQueryData(
        productKeys.getDetail(result.product.materialNumber),
        result.product,
      );
      return { outcome: 'found', ...result };
    } catch (error) {
      return UNKNOWN_CODE_ERRORS.includes(error.code) ? requestSparePart(code) : offlineResult;
    }
  }

  return async function lookUpCode({ id, alternatives = [], ...scan }) {
    const results = await Promise.all(
      [scan, ...alternatives].map(async (candidate) => ({
        ...candidate,
        ...(await lookUpCandidate(candidate)),
      })),
    );
    return { id, ...selectLookupResult(results) };
  };
}
