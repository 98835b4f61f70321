import { subscribeToSignOut, useSessionStore } from '../../auth/sessionStore';
import * as scansService from '../../services/scans.service';
import { omitKey } from '../../utils/omitKey';
import { createPersistentStore } from '../persistentStore';

const MAX_HISTORY_LENGTH = 100;
const MAX_SERIAL_RECORD_COUNT = 1000;
const EMPTY_HISTORY = { scans: null, serialRecords: [] };

/** Per account: the `scans` that the server has confirmed, and the `serialRecords` seen before. */
export const useScanHistoryStore = createPersistentStore('scanHistory', { historyByAccount: {} });

/** `scans` is null until the server has answered once. */
export function getHistory(accountId) {
  return useScanHistoryStore.getState().historyByAccount[accountId] ?? EMPTY_HISTORY;
}

function isCurrentAccount(accountId) {
  return useSessionStore.getState().user?.id === accountId;
}

/** Ignores a response that arrives after the account has signed out. */
async function updateHistory(accountId, changes) {
  if (isCurrentAccount(accountId)) {
    const history = { ...getHistory(accountId), ...changes };
    await useScanHistoryStore.setState(({ historyByAccount }) => ({
      historyByAccount: { ...historyByAccount, [accountId]: history },
    }));
  }
}

function mergeRecords(preferredRecords, otherRecords, keyName) {
  const keys = new Set();
  return [...preferredRecords, ...otherRecords].filter(
    (record) => !keys.has(record[keyName]) && keys.add(record[keyName]),
  );
}

/** Returns the newest scans of both lists, up to the length of the history. */
export function mergeScans(preferredScans, otherScans) {
  return mergeRecords(preferredScans, otherScans, 'id')
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
    .slice(0, MAX_HISTORY_LENGTH);
}

function saveScans(accountId, receivedScans, retainedScans) {
  const serialRecords = mergeRecords(
    receivedScans.flatMap((scan) => scan.serialRecord ?? []),
    getHistory(accountId).serialRecords,
    'serial',
  );
  return updateHistory(accountId, {
    scans: mergeScans(receivedScans, retainedScans),
    serialRecords: serialRecords.slice(0, MAX_SERIAL_RECORD_COUNT),
  });
}

export function addConfirmedScans(accountId, scans) {
  return saveScans(accountId, scans, getHistory(accountId).scans ?? []);
}

export function removeConfirmedScan(accountId, scanId) {
  const scans = getHistory(accountId).scans ?? [];
  return updateHistory(accountId, { scans: scans.filter((scan) => scan.id !== scanId) });
}

/** Replaces the confirmed scans with the server's list, which includes those of other phones. */
export async function refreshConfirmedScans(accountId) {
  const previousHistory = getHistory(accountId);
  const { items } = await scansService.listScans(MAX_HISTORY_LENGTH);
  if (getHistory(accountId) === previousHistory) {
    await saveScans(accountId, items, []);
  } else if (isCurrentAccount(accountId)) {
    // The response may predate a scan or a deletion that was confirmed in the meantime.
    await refreshConfirmedScans(accountId);
  }
}

subscribeToSignOut((userId) => {
  useScanHistoryStore.setState(({ historyByAccount }) => ({
    historyByAccount: omitKey(historyByAccount, userId),
  }));
});
