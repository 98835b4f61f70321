import { hashText } from '../common/tokens.js';

/** Returns `{id}` or null. */
export function findActiveImportKey(executor, token) {
  return executor.queryRow(
    'SELECT id FROM import_keys WHERE token_hash = $1 AND revoked_at IS NULL',
    [hashText(token)],
  );
}
