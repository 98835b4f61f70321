/**
 * @typedef {object} ProjectChange An item of the project queue.
 * @property {string} id
 * @property {'createProject' | 'updateProject' | 'deleteProject' | 'createRecord' | 'updateRecord'
 *   | 'deleteRecord'} type
 * @property {string} companyId
 * @property {string} projectId
 * @property {string} [recordId]
 * @property {string} changedAt
 * @property {string} [consumerName] Names the project if it is no longer on the phone.
 * @property {object} [fields] What is sent. An edit has only its changed fields.
 * @property {object} [preview] Fields of a record that show until the server has answered.
 * @property {string} [errorCode]
 */

// No correction overcomes these, so such a change is reported instead of being shown as applied.
const OBSOLETE_CHANGE_CODES = [
  'COMPANY_CHANGED',
  'CONSUMER_ERASED',
  'INSTALLATION_RECORD_DELETED',
  'OWNER_ONLY',
  'PROJECT_DELETED',
];

const NEW_RECORD = {
  serial: null,
  product: null,
  productionDate: null,
  safetyNotices: [],
  isExtended: false,
  warrantyId: null,
};

export function isObsoleteChange({ errorCode }) {
  return OBSOLETE_CHANGE_CODES.includes(errorCode);
}

/** A change's subject is its record, or else its project. */
export function hasSameSubject(first, second) {
  return first.recordId || second.recordId
    ? first.recordId === second.recordId
    : first.projectId === second.projectId;
}

function applyFields(subject, { fields, preview, errorCode }) {
  return {
    ...subject,
    ...fields,
    ...preview,
    pendingSync: true,
    errorCode: subject.errorCode ?? errorCode,
  };
}

function createSubject(id, { changedAt }, user) {
  return { id, userId: user.id, userName: user.name, createdAt: changedAt };
}

function applyRecordChange(records, change, user) {
  const { type, recordId, projectId } = change;
  const isMissing = type === 'createRecord' && !records.some(({ id }) => id === recordId);
  const newRecords = isMissing
    ? [{ ...NEW_RECORD, ...createSubject(recordId, change, user), projectId }]
    : [];
  return [...records, ...newRecords].map((record) =>
    record.id === recordId ? applyFields(record, change) : record,
  );
}

function applyChange(storedProject, change, user) {
  const { type, projectId, recordId, consumerName, changedAt } = change;
  const project = storedProject ?? {
    ...(type === 'createProject'
      ? createSubject(projectId, change, user)
      : { id: projectId, isPartial: true }),
    consumerName,
    records: [],
  };
  if (recordId) {
    return {
      ...project,
      updatedAt: changedAt,
      records: applyRecordChange(project.records, change, user),
    };
  }
  return project.consumerName === null
    ? project
    : { ...applyFields(project, change), updatedAt: changedAt };
}

/**
 * Returns `projects` as they will be once the `changes` of `user` have arrived. A changed project or
 * record has `pendingSync`, and a rejected one its `errorCode`. A project that is known only from
 * its changes has `isPartial`.
 * @returns {import('../api/schema').components['schemas']['Project'][]}
 */
export function applyProjectChanges(projects, changes, user) {
  const projectsById = new Map(projects.map((project) => [project.id, project]));
  const deletedRecordIds = new Set();

  for (const change of changes.filter((item) => !isObsoleteChange(item))) {
    if (change.type === 'deleteProject') {
      projectsById.delete(change.projectId);
    } else if (change.type === 'deleteRecord') {
      deletedRecordIds.add(change.recordId);
    } else {
      projectsById.set(
        change.projectId,
        applyChange(projectsById.get(change.projectId), change, user),
      );
    }
  }
  return Array.from(projectsById.values(), (project) => ({
    ...project,
    records: project.records.filter(({ id }) => !deletedRecordIds.has(id)),
  }));
}
