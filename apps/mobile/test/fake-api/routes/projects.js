import { randomUUID } from 'node:crypto';
import { omitKey } from '../../../src/utils/omitKey';
import { formatPastDate } from '../../dates';
import { addRecord, createPage, getCollection } from '../collections';
import { FakeApiError } from '../FakeApiError';
import { getCompany } from './company';
import { addProduct, addSerial, matchProducts, summarizeProduct } from './products';
import { addWarranty } from './warranties';

function createAuthoredRow() {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    userName: 'Tim Roth',
    createdAt: new Date().toISOString(),
  };
}

export function addProject(fields) {
  return addRecord('projects', {
    ...createAuthoredRow(),
    companyId: getCompany().id,
    consumerName: 'Theo Brandt',
    consumerEmail: 'theo@home.example',
    address: null,
    note: null,
    customerRequestId: null,
    updatedAt: new Date().toISOString(),
    ...fields,
  });
}

/** Without a `serial` or `materialNumber` in `fields`, records a new serial of a new "Shower". */
export function addProjectRecord(project, fields = {}) {
  const needsUnit = !fields.serial && !fields.materialNumber;
  const newSerial = `SN${100001 + getCollection('projectRecords').length}`;
  return addRecord('projectRecords', {
    ...createAuthoredRow(),
    projectId: project.id,
    serial: needsUnit ? addSerial(addProduct({ name: 'Shower' }), newSerial).serial : null,
    installDate: formatPastDate(10),
    ...fields,
  });
}

function listRows(collectionName) {
  return getCollection(collectionName).filter((row) => !row.isDeleted);
}

function findRow(collectionName, rowId) {
  return listRows(collectionName).find(({ id }) => id === rowId);
}

function getRow(collectionName, rowId) {
  const row = findRow(collectionName, rowId);
  if (!row) {
    throw new FakeApiError(404, { code: 'NOT_FOUND' });
  }
  return row;
}

function describeProjectRecord(record) {
  const {
    products: [product],
    serialRecord,
  } = matchProducts({ code: record.serial ?? record.materialNumber });
  if (!product) {
    throw new FakeApiError(404, { code: 'SERIAL_NOT_FOUND' });
  }
  const warranty = getCollection('warranties').find(({ serial }) => serial === record.serial);
  return {
    ...omitKey(record, 'rejectsDuplicate'),
    materialNumber: product.materialNumber,
    product: summarizeProduct(product),
    productionDate: serialRecord?.productionDate ?? null,
    safetyNotices: product.safetyNotices,
    remainingGrantDays: 80,
    isExtended: Boolean(warranty),
    warrantyId: warranty?.id ?? null,
  };
}

function describeRecord(record) {
  const { companyId, consumerName, consumerEmail, address, note } = getRow(
    'projects',
    record.projectId,
  );
  return {
    ...describeProjectRecord(record),
    companyId,
    consumerName,
    consumerEmail,
    address,
    note,
  };
}

function describeProject(project) {
  const records = listRows('projectRecords').filter(({ projectId }) => projectId === project.id);
  return { ...project, records: records.map(describeProjectRecord) };
}

export function listProjects() {
  return listRows('projects').map(describeProject);
}

function createRecord({ body, user }) {
  // Throws for an unknown project or serial.
  describeRecord(body);
  return describeRecord(
    findRow('projectRecords', body.id) ?? addProjectRecord({}, { ...body, userId: user.id }),
  );
}

function grantWarranties({ params, body: { recordIds, ...changes } }) {
  const { consumerName, consumerEmail } = Object.assign(getRow('projects', params.id), changes);
  const items = recordIds.map((recordId) =>
    addWarranty({ consumerName, consumerEmail, serial: getRow('projectRecords', recordId).serial }),
  );
  return { items };
}

export const handlers = {
  'GET /projects': ({ query }) =>
    createPage(
      listProjects().filter(({ consumerName }) => (consumerName ?? '').includes(query.q)),
      query,
    ),
  'GET /projects/{id}': ({ params }) => describeProject(getRow('projects', params.id)),
  'POST /projects': ({ body, user }) =>
    describeProject(findRow('projects', body.id) ?? addProject({ ...body, userId: user.id })),
  'PATCH /projects/{id}': ({ params, body }) =>
    describeProject(Object.assign(getRow('projects', params.id), body)),
  'DELETE /projects/{id}': ({ params }) => {
    getRow('projects', params.id).isDeleted = true;
  },
  'POST /projects/{id}/warranty-extensions': grantWarranties,
  'GET /installation-records/{id}': ({ params }) =>
    describeRecord(getRow('projectRecords', params.id)),
  'POST /installation-records': createRecord,
  'PATCH /installation-records/{id}': ({ params, body }) =>
    describeRecord(Object.assign(getRow('projectRecords', params.id), body)),
  'DELETE /installation-records/{id}': ({ params }) => {
    getRow('projectRecords', params.id).isDeleted = true;
  },
};
