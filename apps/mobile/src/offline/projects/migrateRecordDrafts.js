// The subject is a stored record's ID, or for a new record a serial, a material number or `blank`.
const RECORD_KEY_PATTERN = /^installationRecord\.(.+)$/;
const UUID_PATTERN = /^[\da-f-]{36}$/;
const PREFILLED_WARRANTY_PREFIX = 'warranty.prefilled.';

/** Returns the `[draftKey, draft]` entries that replace the draft of an installation record. */
function splitRecordDraft(subject, values) {
  const { serial, scannedSerial, installDate, ...consumer } = values;
  if (UUID_PATTERN.test(subject)) {
    return [
      [`installationRecord.${subject}`, { values: { serial, scannedSerial, installDate } }],
      // A migrated project has the ID of its first record.
      [`project.${subject}`, { values: consumer }],
    ];
  }
  // The form of a new project has no fields for a unit.
  const note = [consumer.note, serial && `${serial}, ${installDate}`].filter(Boolean).join('\n');
  return [[`project.new.${subject}`, { values: { ...consumer, note } }]];
}

function migrateUserDrafts(drafts) {
  return Object.fromEntries(
    Object.entries(drafts).flatMap(([draftKey, draft]) => {
      if (draftKey.startsWith(PREFILLED_WARRANTY_PREFIX)) {
        // It copies a stored record, so the draft of the empty form takes precedence.
        return [['warranty', drafts.warranty ?? draft]];
      }
      const subject = draftKey.match(RECORD_KEY_PATTERN)?.[1];
      return subject && draft.values
        ? splitRecordDraft(subject, draft.values)
        : [[draftKey, draft]];
    }),
  );
}

/** Migrates the draft store from version 1, in which each record held its own consumer. */
export function migrateRecordDrafts({ draftsByAccount }) {
  const entries = Object.entries(draftsByAccount).map(([userId, drafts]) => [
    userId,
    migrateUserDrafts(drafts),
  ]);
  return { draftsByAccount: Object.fromEntries(entries) };
}
