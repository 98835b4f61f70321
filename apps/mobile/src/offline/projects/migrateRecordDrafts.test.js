import { randomUUID } from 'node:crypto';
import { migrateRecordDrafts } from './migrateRecordDrafts';

const CONSUMER = { consumerName: 'Eva Lang', consumerEmail: '', note: 'Attic' };
const UNIT = { serial: 'AB123456', scannedSerial: '', installDate: '2026-03-02' };

function migrateDrafts(drafts) {
  return migrateRecordDrafts({ draftsByAccount: { user: drafts } }).draftsByAccount.user;
}

it('turns each unsaved record into the draft of a new project', () => {
  const drafts = migrateDrafts({
    'installationRecord.AB123456': { values: { ...CONSUMER, ...UNIT } },
    'installationRecord.blank': { values: { ...CONSUMER, ...UNIT, serial: '' } },
  });

  expect(drafts).toEqual({
    'project.new.AB123456': { values: { ...CONSUMER, note: 'Attic\nAB123456, 2026-03-02' } },
    'project.new.blank': { values: CONSUMER },
  });
});

it('splits the draft of a stored record between the record and its project', () => {
  const recordId = randomUUID();

  const drafts = migrateDrafts({
    [`installationRecord.${recordId}`]: { values: { ...CONSUMER, ...UNIT } },
  });

  expect(drafts).toEqual({
    [`installationRecord.${recordId}`]: { values: UNIT },
    [`project.${recordId}`]: { values: CONSUMER },
  });
});

it('moves a prefilled warranty draft to the warranty form', () => {
  const draft = { values: UNIT };

  expect(migrateDrafts({ 'warranty.prefilled.AB123456': draft })).toEqual({ warranty: draft });
});

it("prefers the warranty form's own draft to a prefilled one", () => {
  const warranty = { values: CONSUMER };

  const drafts = migrateDrafts({ warranty, 'warranty.prefilled.AB123456': { values: UNIT } });

  expect(drafts).toEqual({ warranty });
});
