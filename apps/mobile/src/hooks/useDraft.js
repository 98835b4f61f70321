import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { deleteDraft, getDraft, updateDraft } from '../offline/draftStore';
import { useCurrentUser } from '../providers/CurrentUserProvider';

const SIGNED_OUT_USER_ID = 'signedOut';

/**
 * Calls `sendRequest(idempotencyKey)` with the key that is stored with the draft, so that a retry
 * after a lost response or a restart has no second effect. Deletes the draft on success.
 */
async function submitDraft(userId, draftKey, sendRequest) {
  const idempotencyKey = getDraft(userId, draftKey)?.idempotencyKey ?? randomUUID();
  updateDraft(userId, draftKey, { idempotencyKey });
  try {
    const result = await sendRequest(idempotencyKey);
    deleteDraft(userId, draftKey);
    return result;
  } catch (error) {
    if (error.code === 'IDEMPOTENCY_KEY_REUSED') {
      updateDraft(userId, draftKey, { idempotencyKey: null });
    }
    throw error;
  }
}

/** The current account's unsent write under `draftKey`: its values and its idempotency key. */
export function useDraft(draftKey) {
  const userId = useCurrentUser()?.id ?? SIGNED_OUT_USER_ID;

  return useMemo(
    () => ({
      getValues: () => getDraft(userId, draftKey)?.values,
      saveValues: (values) => updateDraft(userId, draftKey, { values }),
      discardDraft: () => deleteDraft(userId, draftKey),
      submitDraft: (sendRequest) => submitDraft(userId, draftKey, sendRequest),
    }),
    [userId, draftKey],
  );
}
