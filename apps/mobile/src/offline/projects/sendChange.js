import * as projectsService from '../../services/projects.service';

const REQUESTS_BY_TYPE = {
  createProject: ({ projectId, fields }) =>
    projectsService.createProject({ ...fields, id: projectId }),
  updateProject: ({ id, projectId, fields }) =>
    projectsService.updateProject(projectId, fields, id),
  deleteProject: ({ projectId }) => projectsService.deleteProject(projectId),
  createRecord: ({ recordId, projectId, fields }) =>
    projectsService.createRecord({ ...fields, id: recordId, projectId }),
  updateRecord: ({ id, recordId, fields }) => projectsService.updateRecord(recordId, fields, id),
  deleteRecord: ({ recordId }) => projectsService.deleteRecord(recordId),
};

const REJECTION_CODES = [
  'CONSUMER_ERASED',
  'INSTALLATION_RECORD_DELETED',
  'NOT_FOUND',
  'OWNER_ONLY',
  'PRODUCT_NOT_FOUND',
  'PROJECT_DELETED',
  'SERIAL_ALREADY_RECORDED',
  'SERIAL_NOT_FOUND',
  'VALIDATION_FAILED',
];

/** Whether the server already holds the result of `change`, from an earlier attempt or a colleague. */
function isAlreadyApplied({ type, projectId }, { code, details }) {
  return (
    code === 'IDEMPOTENCY_KEY_REUSED' ||
    (code === 'NOT_FOUND' && type.startsWith('delete')) ||
    (code === 'SERIAL_ALREADY_RECORDED' &&
      type === 'createRecord' &&
      details.projectId === projectId)
  );
}

function getRejectionCode({ type }, { code, details: { fieldErrors = {} } }) {
  if (code === 'NOT_FOUND') {
    return type === 'updateRecord' ? 'INSTALLATION_RECORD_DELETED' : 'PROJECT_DELETED';
  }
  if (fieldErrors.installDate) {
    return 'INVALID_INSTALL_DATE';
  }
  return fieldErrors.consumerEmail ? 'INVALID_CONSUMER_EMAIL' : code;
}

/**
 * Resolves to `{response}`, to `{errorCode}` for a rejection, or to `{}` if there was nothing to
 * change. Any other failure, such as a 429, is thrown and leaves the change pending.
 */
export async function sendChange(change) {
  try {
    return { response: await REQUESTS_BY_TYPE[change.type](change) };
  } catch (error) {
    if (isAlreadyApplied(change, error)) {
      return {};
    }
    if (REJECTION_CODES.includes(error.code)) {
      return { errorCode: getRejectionCode(change, error) };
    }
    throw error;
  }
}
