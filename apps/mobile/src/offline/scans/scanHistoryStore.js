import { useSessionStore } from '../../auth/sessionStore';
import * as scansService from '../../services/scans.service';
import { omitKey } from '../../utils/omitKey';
import { createPersistentStore } from '../persistentStore';

const MAX_HISTORY_LENGTH = 100;
const MAX_SERIAL_RECORD_COUNT = 1000;
const EMPTY_HISTORY = { scans: null, serialRecords: [] };

/** Per account: the `scans` that the server has confirmed, and the `serialRecords` seen before. */
export const useScanHistoryStore = createPersistentStore('scanHistory', { historyByAccount: {} });

/** `scans` is null until the server has answered once. */
export function getHistory(userId) {
  return useScanHistoryStore.getState().historyByAccount[userId] ?? EMPTY_HISTORY;
}

function isCurrentAccount(userId) {
  return useSessionStore.getState().user?.id === userId;
}

/** Ignores a response that arrives after the account has signed out. */
async function updateHistory(userId, changes) {
  if (isCurrentAccount(userId)) {
    const history = { ...getHistory(userId), ...changes };
    await useScanHistoryStore.setState(({ historyByAccount }) => ({
      historyByAccount: { ...historyByAccount, [userId]: history },
    }));
  }
}

function mergeRecords(preferredRecords, otherRecords, keyName) {
  const keys = new Set();
  return [...preferredRecords, ...otherRecords].filter(
    (record) => !keys.has(record[keyName]) && keys.add(record[keyName]),
  );
}

/**
 * Returns the newest scans of both lists, up to the length of the history.
 * @returns {import('../../api/schema').components['schemas']['Scan'][]}
 */
export function mergeScans(preferredScans, otherScans) {
  return mergeRecords(preferredScans, otherScans, 'id')
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
    .slice(0, MAX_HISTORY_LENGTH);
}

function saveScans(userId, receivedScans, retainedScans) {
  const serialRecords = mergeRecords(
    receivedScans.flatMap((scan) => scan.serialRecord ?? []),
    getHistory(userId).serialRecords,
    'serial',
  );
  return updateHistory(userId, {
    scans: mergeScans(receivedScans, retainedScans),
    serialRecords: serialRecords.slice(0, MAX_SERIAL_RECORD_COUNT),
  });
}

export function addConfirmedScans(userId, scans) {
  return saveScans(userId, scans, getHistory(userId).scans ?? []);
}

export function removeConfirmedScan(userId, scanId) {
  const scans = getHistory(userId).scans ?? [];
  return updateHistory(userId, { scans: scans.filter((scan) => scan.id !== scanId) });
}

/** Replaces the confirmed scans with the server's list, which includes those of other phones. */
export async function refreshConfirmedScans(userId) {
  const previousHistory = getHistory(userId);
  const { items } = await scansService.listScans(MAX_HISTORY_LENGTH);
  if (getHistory(userId) === previousHistory) {
    await saveScans(userId, items, []);
  } else if (isCurrentAccount(userId)) {
    // The response may predate a scan or a deletion that was confirmed in the meantime.
    await refreshConfirmedScans(userId);
  }
}

export function deleteScanHistory(userId) {
  useScanHistoryStore.setState(({ historyByAccount }) => ({
    historyByAccount: omitKey(historyByAccount, userId),
  }));
}
