import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { deleteDraft, getDraft, updateDraft } from '../offline/draftStore';
import { useCurrentUser } from '../providers/CurrentUserProvider';

const SIGNED_OUT_ACCOUNT_ID = 'signedOut';

/**
 * Calls `sendRequest(idempotencyKey)` with the key that is stored with the draft, so that a retry
 * after a lost response or a restart has no second effect. Deletes the draft on success.
 */
async function submitDraft(accountId, draftKey, sendRequest) {
  const idempotencyKey = getDraft(accountId, draftKey)?.idempotencyKey ?? randomUUID();
  updateDraft(accountId, draftKey, { idempotencyKey });
  try {
    const result = await sendRequest(idempotencyKey);
    deleteDraft(accountId, draftKey);
    return result;
  } catch (error) {
    if (error.code === 'IDEMPOTENCY_KEY_REUSED') {
      updateDraft(accountId, draftKey, { idempotencyKey: null });
    }
    throw error;
  }
}

/** The current account's unsent write under `draftKey`: its values and its idempotency key. */
export function useDraft(draftKey) {
  const accountId = useCurrentUser()?.id ?? SIGNED_OUT_ACCOUNT_ID;

  return useMemo(
    () => ({
      getValues: () => getDraft(accountId, draftKey)?.values,
      saveValues: (values) => updateDraft(accountId, draftKey, { values }),
      discardDraft: () => deleteDraft(accountId, draftKey),
      submitDraft: (sendRequest) => submitDraft(accountId, draftKey, sendRequest),
    }),
    [accountId, draftKey],
  );
}
