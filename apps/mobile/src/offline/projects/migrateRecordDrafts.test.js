import { randomUUID } from 'node:crypto';
import { migrateRecordDrafts } from './migrateRecordDrafts';

it("keeps an unsaved record's consumer for a new project, and drops copies of stored records", () => {
  const consumer = { consumerName: 'Eva Lang', consumerEmail: '', note: 'Attic' };
  const otherDraft = { values: { consumerName: 'Jan Roth' } };
  const drafts = {
    'installationRecord.AB123456': { values: { ...consumer, serial: 'AB123456' } },
    [`installationRecord.${randomUUID()}`]: otherDraft,
    'warranty.prefilled.AB654321': otherDraft,
    warranty: otherDraft,
  };

  const { draftsByAccount } = migrateRecordDrafts({ draftsByAccount: { user: drafts } });

  expect(draftsByAccount.user).toEqual({
    'project.new.blank': { values: consumer },
    warranty: otherDraft,
  });
});
