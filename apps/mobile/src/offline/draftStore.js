import { subscribeToSignOut } from '../auth/sessionStore';
import { omitKey } from '../utils/omitKey';
import { createPersistentStore } from './persistentStore';

export const useDraftStore = createPersistentStore('drafts', { draftsByAccount: {} });

function updateAccountDrafts(accountId, updateDrafts) {
  useDraftStore.setState(({ draftsByAccount }) => ({
    draftsByAccount: { ...draftsByAccount, [accountId]: updateDrafts(draftsByAccount[accountId]) },
  }));
}

export function getDraft(accountId, draftKey) {
  return useDraftStore.getState().draftsByAccount[accountId]?.[draftKey];
}

export function updateDraft(accountId, draftKey, changes) {
  updateAccountDrafts(accountId, (drafts) => ({
    ...drafts,
    [draftKey]: { ...drafts?.[draftKey], ...changes },
  }));
}

export function deleteDraft(accountId, draftKey) {
  updateAccountDrafts(accountId, (drafts) => omitKey(drafts, draftKey));
}

subscribeToSignOut((userId) => {
  useDraftStore.setState(({ draftsByAccount }) => ({
    draftsByAccount: omitKey(draftsByAccount, userId),
  }));
});
