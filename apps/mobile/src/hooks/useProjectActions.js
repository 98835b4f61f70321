import { formatISO } from 'date-fns/formatISO';
import { randomUUID } from 'expo-crypto';
import { clearPartsList } from '../offline/partsListStore';
import {
  discardChanges,
  enqueueAsNewProject,
  enqueueChange,
  enqueueDeletion,
} from '../offline/projects/projectQueue';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { findProjectWithSerial } from '../utils/projects';
import { useStoredProjects } from './useProjects';

// The server derives these fields from the serial, so a changed serial resets them.
const UNCHECKED_SERIAL = { productionDate: null, isExtended: false, warrantyId: null };

/** Each action takes effect on the phone at once, and reaches the server through the queue. */
export function useProjectActions() {
  const user = useCurrentUser();
  const storedProjects = useStoredProjects();

  function getSubject({ id: projectId, consumerName }, record) {
    return { projectId, consumerName, recordId: record?.id };
  }

  /** A duplicate of a locally stored record is rejected at once, as the server would reject it. */
  function checkSerial(record) {
    return findProjectWithSerial(storedProjects, record) && 'SERIAL_ALREADY_RECORDED';
  }

  return {
    createProject: ({ id, ...fields }) =>
      enqueueChange(user, { type: 'createProject', ...getSubject({ id, ...fields }), fields }),

    updateProject: (project, fields) =>
      enqueueChange(user, { type: 'updateProject', ...getSubject(project), fields }),

    deleteProject(project) {
      enqueueDeletion(user, { type: 'deleteProject', ...getSubject(project) });
      clearPartsList({ userId: user.id, listId: project.id });
    },

    /** Takes a result of `createUnit`, and returns the new record's ID. */
    addRecord(
      project,
      { serial, ...preview },
      installDate = formatISO(new Date(), { representation: 'date' }),
    ) {
      const record = { id: randomUUID(), serial };
      const unitFields = serial
        ? { serial, rejectsDuplicate: true }
        : { materialNumber: preview.product.materialNumber };
      enqueueChange(user, {
        type: 'createRecord',
        ...getSubject(project, record),
        fields: { ...unitFields, installDate },
        preview,
        errorCode: checkSerial(record),
      });
      return record.id;
    },

    /** An empty `serial` removes it. */
    updateRecord(project, record, { serial, ...fields }) {
      const serialChange = serial !== undefined && {
        fields: {
          ...fields,
          serial: serial || null,
          materialNumber: serial ? null : record.product.materialNumber,
          rejectsDuplicate: true,
        },
        preview: UNCHECKED_SERIAL,
        errorCode: checkSerial({ id: record.id, serial }),
      };
      enqueueChange(user, {
        type: 'updateRecord',
        ...getSubject(project, record),
        fields,
        ...serialChange,
      });
    },

    deleteRecord: (project, record) =>
      enqueueDeletion(user, { type: 'deleteRecord', ...getSubject(project, record) }),

    discardChanges: (isDiscarded) => discardChanges(user.id, isDiscarded),

    saveAsNewProject: (obsoleteChanges) => enqueueAsNewProject(user, obsoleteChanges),
  };
}
