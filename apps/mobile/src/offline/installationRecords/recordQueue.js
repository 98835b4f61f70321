import { randomUUID } from 'expo-crypto';
import { useSessionStore } from '../../auth/sessionStore';
import * as recordsService from '../../services/installationRecords.service';
import { pickRecordFields } from '../../utils/installationRecords';
import { OfflineQueue } from '../offlineQueue';

const REQUESTS_BY_OPERATION = {
  create: recordsService.createRecord,
  replace: recordsService.replaceRecord,
  delete: recordsService.deleteRecord,
};
const REJECTION_CODES = ['SERIAL_NOT_FOUND', 'VALIDATION_FAILED', 'NOT_FOUND'];
// No correction can overcome these, and the phone must not keep the consumer's data.
const OBSOLETE_CHANGE_CODES = ['INSTALLATION_RECORD_DELETED', 'CONSUMER_ERASED'];

const resultListeners = new Set();

/** Calls `listener({recordId, record?}, userId)` before a change leaves the queue. */
export function subscribeToChangeResults(listener) {
  resultListeners.add(listener);
  return () => {
    resultListeners.delete(listener);
  };
}

function getRejectionCode({ code, details: { fieldErrors = {} } }) {
  if (fieldErrors.installDate) {
    return 'INVALID_INSTALL_DATE';
  }
  return fieldErrors.consumerEmail ? 'INVALID_CONSUMER_EMAIL' : code;
}

async function sendChange([{ id, operation, record }]) {
  const result = { id, recordId: record.id };
  const isDeletion = operation === 'delete';
  // An account keeps its queue when it joins another company.
  if (!isDeletion && record.companyId !== useSessionStore.getState().user.companyId) {
    return [{ ...result, errorCode: 'COMPANY_CHANGED' }];
  }

  try {
    const sendRequest = REQUESTS_BY_OPERATION[operation];
    return [{ ...result, record: await sendRequest(record.id, pickRecordFields(record)) }];
  } catch (error) {
    if (OBSOLETE_CHANGE_CODES.includes(error.code) || (isDeletion && error.code === 'NOT_FOUND')) {
      return [result];
    }
    if (REJECTION_CODES.includes(error.code)) {
      return [{ ...result, errorCode: getRejectionCode(error) }];
    }
    // Without a result the change stays pending, and does not block the following ones.
    if (error.code === 'INTERNAL_ERROR') {
      return [];
    }
    throw error;
  }
}

async function publishResults(results, userId) {
  for (const result of results) {
    await Promise.all([...resultListeners].map((listener) => listener(result, userId)));
  }
}

/** Each item is a change `{id, operation, record}`, with the whole record as screens show it. */
export const recordQueue = new OfflineQueue({
  name: 'installationRecordQueue',
  batchSize: 1,
  sendItems: sendChange,
  onAccepted: publishResults,
});

/**
 * Supersedes the record's earlier change. The new change has its own ID, so that the result of a
 * request in flight does not remove it.
 */
export function enqueueRecordChange(userId, operation, record) {
  const otherChanges = recordQueue
    .getItems(userId)
    .filter((change) => change.record.id !== record.id);
  recordQueue.setItems(userId, [...otherChanges, { id: randomUUID(), operation, record }]);
  recordQueue.synchronizeItems();
}

/** Returns the records that `changes` create or correct, latest change first. */
export function listQueuedRecords(changes) {
  return changes
    .filter(({ operation }) => operation !== 'delete')
    .map(({ record, errorCode }) => ({ ...record, pendingSync: true, errorCode }))
    .reverse();
}
