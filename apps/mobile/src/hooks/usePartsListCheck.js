import { onlineManager, useQuery } from '@tanstack/react-query';
import { findOfflineSparePart } from '../offline/catalog/offlineLookup';
import { loadOfflineCatalog } from '../offline/catalog/snapshotFile';
import { updatePartsListItem } from '../offline/partsListStore';
import { useDevice } from '../providers/DeviceProvider';
import * as catalogService from '../services/catalog.service';
import { usePartsList, usePartsListKey } from './usePartsList';
import { useSnapshotVersion } from './useSnapshot';

async function fetchPart(partNumber) {
  try {
    return await catalogService.getSparePart(partNumber);
  } catch (error) {
    if (error.status !== 404) {
      throw error;
    }
    return null;
  }
}

/** Stores in each item of the list its current `successor`, or that the part `isDeleted`. */
export function usePartsListCheck() {
  const { fileSystem } = useDevice();
  const listKey = usePartsListKey();
  const partNumbers = usePartsList().items.map((item) => item.partNumber);

  function markItem(partNumber, part) {
    updatePartsListItem(listKey, partNumber, { successor: part?.successor, isDeleted: !part });
  }

  async function checkParts({ signal }) {
    const hasSnapshot = Boolean(await loadOfflineCatalog(fileSystem));
    for (const partNumber of partNumbers) {
      const part = await findOfflineSparePart(fileSystem, listKey.userId, partNumber);
      // The phone's catalog can be older than the server's last answer, so it removes no mark.
      if (part ? part.successor : hasSnapshot) {
        markItem(partNumber, part);
      }
    }
    // The requests run sequentially, since the server limits a user's concurrent requests.
    for (const partNumber of partNumbers) {
      if (onlineManager.isOnline() && !signal.aborted) {
        markItem(partNumber, await fetchPart(partNumber));
      }
    }
    return null;
  }

  useQuery({
    queryKey: ['partsListCheck', listKey.listId, useSnapshotVersion(), partNumbers],
    queryFn: checkParts,
    enabled: partNumbers.length > 0,
    gcTime: 0,
  });
}
