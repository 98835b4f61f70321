const OBSOLETE_KEY_PATTERN = /^(installationRecord|warranty\.prefilled)\./;
// Ends in `blank`, a serial or a material number. The key of an edit ends in the record's UUID.
const NEW_RECORD_KEY_PATTERN = /^installationRecord\.(?![\da-f-]{36}$)/;

/**
 * The consumer of an unsaved record becomes the draft of a new project. A draft of a stored record
 * is dropped: it is a copy of all fields, and would overwrite later corrections.
 */
function migrateUserDrafts(drafts) {
  const entries = Object.entries(drafts);
  const newRecordDrafts = entries
    .filter(([key]) => NEW_RECORD_KEY_PATTERN.test(key))
    .map(([, draft]) => draft);
  const recordDraft = [drafts['installationRecord.blank'], ...newRecordDrafts.reverse()].find(
    (draft) => draft?.values?.consumerName,
  );
  const otherDrafts = Object.fromEntries(
    entries.filter(([key]) => !OBSOLETE_KEY_PATTERN.test(key)),
  );
  if (!recordDraft) {
    return otherDrafts;
  }
  const { consumerName, consumerEmail = '', note = '' } = recordDraft.values;
  return { ...otherDrafts, 'project.new.blank': { values: { consumerName, consumerEmail, note } } };
}

/** Migrates the draft store from version 1, in which each record held its own consumer. */
export function migrateRecordDrafts({ draftsByAccount }) {
  const entries = Object.entries(draftsByAccount).map(([userId, drafts]) => [
    userId,
    migrateUserDrafts(drafts),
  ]);
  return { draftsByAccount: Object.fromEntries(entries) };
}
