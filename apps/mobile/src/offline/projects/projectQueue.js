import { randomUUID } from 'expo-crypto';
import { useSessionStore } from '../../auth/sessionStore';
import { hasSameSubject, isObsoleteChange } from '../../utils/projectChanges';
import { OfflineQueue } from '../offlineQueue';
import {
  findMigratedProject,
  migrateRecordQueue,
  resolveMigratedChanges,
} from './migrateRecordQueue';
import { sendChange } from './sendChange';

// The report of a change for an erased consumer keeps none of their data.
const ERASED_CHANGE = { consumerName: null, fields: {} };

const resultListeners = new Set();

/** Calls `listener(change, {response?, errorCode?}, userId)` before the queue applies that result. */
export function subscribeToChangeResults(listener) {
  resultListeners.add(listener);
  return () => {
    resultListeners.delete(listener);
  };
}

function updateChanges(userId, updateItems) {
  projectQueue.setItems(userId, updateItems(projectQueue.getItems(userId)));
  projectQueue.synchronizeItems();
}

/** A change waits for the earlier ones of its subject, and for the creation of its project. */
function findPrerequisite(changes, change) {
  return changes
    .slice(0, changes.indexOf(change))
    .find(
      (item) =>
        hasSameSubject(item, change) ||
        (item.type === 'createProject' && item.projectId === change.projectId),
    );
}

/** Resolves to null if `change` stays pending. */
async function processChange(change, userId) {
  const changes = projectQueue.getItems(userId);
  // An account keeps its queue when it joins another company.
  if (change.fields && change.companyId !== useSessionStore.getState().user.companyId) {
    return { errorCode: 'COMPANY_CHANGED' };
  }
  const prerequisite = findPrerequisite(changes, change);
  if (prerequisite) {
    return isObsoleteChange(prerequisite) ? { errorCode: prerequisite.errorCode } : null;
  }
  if (change.migratedFrom) {
    const storedProject = await findMigratedProject(change.migratedFrom);
    updateChanges(userId, (items) => resolveMigratedChanges(items, change, storedProject));
    return null;
  }

  // Includes the later edits, since they can correct a value that the server would reject. They
  // are still sent afterwards, because a repeated request has no effect.
  const edits = changes.filter((item) => hasSameSubject(item, change));
  return sendChange({ ...change, fields: Object.assign({}, ...edits.map((item) => item.fields)) });
}

async function sendItems([change], userId) {
  const result = await processChange(change, userId).catch((error) => {
    // Stays pending without blocking the changes of other subjects.
    if (error.code !== 'INTERNAL_ERROR') {
      throw error;
    }
  });
  if (!result) {
    return [];
  }
  await Promise.all([...resultListeners].map((listener) => listener(change, result, userId)));
  const { errorCode } = result;
  return [
    { id: change.id, errorCode, itemChanges: errorCode === 'CONSUMER_ERASED' && ERASED_CHANGE },
  ];
}

/** Holds each `ProjectChange` in the order in which it was made. */
export const projectQueue = new OfflineQueue({
  name: 'installationRecordQueue',
  storeOptions: { version: 2, migrate: migrateRecordQueue },
  batchSize: 1,
  sendItems,
});

function createChange({ companyId }, fields) {
  return { ...fields, id: randomUUID(), companyId, changedAt: new Date().toISOString() };
}

/** Also sends the subject's rejected changes again, which `change` may have corrected. */
export function enqueueChange(user, change) {
  updateChanges(user.id, (items) => [
    ...items.map((item) =>
      item.errorCode && hasSameSubject(item, change) ? { ...item, errorCode: undefined } : item,
    ),
    createChange(user, change),
  ]);
}

/** Supersedes the changes of its subject. It is sent even for an unsent one, which may have arrived. */
export function enqueueDeletion(user, deletion) {
  const isSuperseded = (item) =>
    deletion.recordId ? hasSameSubject(item, deletion) : item.projectId === deletion.projectId;
  updateChanges(user.id, (items) => [
    ...items.filter((item) => !isSuperseded(item)),
    createChange(user, deletion),
  ]);
}

export function discardChanges(userId, isDiscarded) {
  updateChanges(userId, (items) => items.filter((item) => !isDiscarded(item)));
}

/** Replaces the obsolete `changes` of one project with a new project for the records that they add. */
export function enqueueAsNewProject(user, changes) {
  const projectId = randomUUID();
  const projectEdits = changes.filter((change) => !change.recordId).map((change) => change.fields);
  const fields = Object.assign({ consumerName: changes.at(-1).consumerName }, ...projectEdits);
  const recordChanges = changes
    .filter((change) => change.type === 'createRecord')
    .flatMap((creation) => {
      const recordId = randomUUID();
      return changes
        .filter((change) => hasSameSubject(change, creation))
        .map((change) => ({ ...change, projectId, recordId, errorCode: undefined }));
    });

  updateChanges(user.id, (items) => [
    ...items.filter((item) => !changes.includes(item)),
    ...[{ type: 'createProject', projectId, fields }, ...recordChanges].map((change) =>
      createChange(user, change),
    ),
  ]);
}
