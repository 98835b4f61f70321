import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { deleteDraft, getDraft, updateDraft, useDraftStore } from '../offline/draftStore';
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

function saveValues(userId, draftKey, values) {
  if (Object.keys(values).length > 0) {
    updateDraft(userId, draftKey, { values });
  } else if (getDraft(userId, draftKey)) {
    deleteDraft(userId, draftKey);
  }
}

/** The current user's unsent write under `draftKey`: its changed values and its idempotency key. */
export function useDraft(draftKey) {
  const userId = useCurrentUser()?.id ?? SIGNED_OUT_USER_ID;

  return useMemo(
    () => ({
      getValues: () => getDraft(userId, draftKey)?.values,
      saveValues: (values) => saveValues(userId, draftKey, values),
      discardDraft: () => deleteDraft(userId, draftKey),
      submitDraft: (sendRequest) => submitDraft(userId, draftKey, sendRequest),
    }),
    [userId, draftKey],
  );
}

export function useHasDraft(draftKey) {
  const draft = useDraft(draftKey);
  return useDraftStore(() => draft.getValues() !== undefined);
}
