import { omitKey } from '../utils/omitKey';
import { createPersistentStore } from './persistentStore';
import { migrateRecordDrafts } from './projects/migrateRecordDrafts';

export const useDraftStore = createPersistentStore(
  'drafts',
  { draftsByAccount: {} },
  { version: 2, migrate: migrateRecordDrafts },
);

function updateUserDrafts(userId, updateDrafts) {
  useDraftStore.setState(({ draftsByAccount }) => ({
    draftsByAccount: { ...draftsByAccount, [userId]: updateDrafts(draftsByAccount[userId]) },
  }));
}

export function getDraft(userId, draftKey) {
  return useDraftStore.getState().draftsByAccount[userId]?.[draftKey];
}

export function updateDraft(userId, draftKey, changes) {
  updateUserDrafts(userId, (drafts) => ({
    ...drafts,
    [draftKey]: { ...drafts?.[draftKey], ...changes },
  }));
}

export function deleteDraft(userId, draftKey) {
  updateUserDrafts(userId, (drafts) => omitKey(drafts, draftKey));
}

export function deleteUserDrafts(userId) {
  useDraftStore.setState(({ draftsByAccount }) => ({
    draftsByAccount: omitKey(draftsByAccount, userId),
  }));
}
