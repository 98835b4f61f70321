import { randomUUID } from 'expo-crypto';
import * as projectsService from '../../services/projects.service';

// Version 1 queued `{operation, record}`, and each record held its own consumer.

/** New records of one consumer share a project, by the rule of the server's migration. */
function groupByConsumer(items) {
  const groups = new Map();
  for (const item of items) {
    const { id, companyId, consumerName, consumerEmail, installDate } = item.record;
    const key =
      item.operation === 'create'
        ? JSON.stringify([companyId, consumerName, consumerEmail || installDate])
        : id;
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups.values()];
}

function convertGroup(items) {
  const [
    {
      operation,
      record: { id: firstRecordId, companyId, consumerName, consumerEmail },
    },
  ] = items;
  const isEdit = operation === 'replace';
  const createChange = (type, fields) => ({
    id: randomUUID(),
    type,
    companyId,
    projectId: items[0].id,
    consumerName,
    changedAt: new Date().toISOString(),
    ...fields,
  });
  if (operation === 'delete') {
    return [createChange('deleteRecord', { recordId: firstRecordId })];
  }

  const notes = new Set(items.flatMap(({ record }) => record.note || []));
  const recordChangeTypes = isEdit ? ['createRecord', 'updateRecord'] : ['createRecord'];
  return [
    createChange('createProject', {
      fields: { consumerName, consumerEmail, note: [...notes].join('\n') },
      migratedFrom: { recordId: firstRecordId, isEdit },
    }),
    ...items.flatMap(({ record: { id, serial, installDate, product = null } }) =>
      recordChangeTypes.map((type) =>
        createChange(type, { recordId: id, fields: { serial, installDate }, preview: { product } }),
      ),
    ),
  ];
}

export function migrateRecordQueue({ itemsByAccount }) {
  const entries = Object.entries(itemsByAccount).map(([userId, items]) => [
    userId,
    groupByConsumer(items).flatMap(convertGroup),
  ]);
  return { itemsByAccount: Object.fromEntries(entries) };
}

/** Resolves to the project in which the server holds a migrated record, or to null. */
export async function findMigratedProject({ recordId }) {
  try {
    return await projectsService.getProject((await projectsService.getRecord(recordId)).projectId);
  } catch (error) {
    if (error.code !== 'NOT_FOUND') {
      throw error;
    }
    return null;
  }
}

/** The note of a project with several records also holds the notes of the others. */
function mergeNote({ note: storedNote, records }, { fields: { note }, migratedFrom }) {
  if (migratedFrom.isEdit && records.length === 1) {
    return note;
  }
  const newLines = note.split('\n').filter((line) => !storedNote?.includes(line));
  return [storedNote, ...newLines].filter(Boolean).join('\n');
}

/** Returns `changes`, with those of the project that `creation` makes directed at `storedProject`. */
export function resolveMigratedChanges(changes, creation, storedProject) {
  const resolvedCreation = {
    ...creation,
    migratedFrom: undefined,
    ...(storedProject && {
      type: 'updateProject',
      fields: {
        ...(creation.migratedFrom.isEdit && creation.fields),
        note: mergeNote(storedProject, creation),
      },
    }),
  };
  const projectId = storedProject?.id ?? creation.projectId;
  return changes
    .map((change) => (change.id === creation.id ? resolvedCreation : change))
    .map((change) => (change.projectId === creation.projectId ? { ...change, projectId } : change));
}
