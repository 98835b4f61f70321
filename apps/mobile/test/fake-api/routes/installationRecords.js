import { randomUUID } from 'node:crypto';
import { formatPastDate } from '../../dates';
import { addRecord, createPage, getCollection } from '../collections';
import { FakeApiError } from '../FakeApiError';
import { getCompany } from './company';
import { matchProducts, summarizeProduct } from './products';

export function addInstallationRecord(fields) {
  return addRecord('installationRecords', {
    id: randomUUID(),
    companyId: getCompany().id,
    userId: randomUUID(),
    userName: 'Tim Roth',
    serial: 'SN000001',
    product: {
      materialNumber: '410.101.00.1',
      name: 'Shower',
      series: null,
      finish: null,
      category: null,
      imageUrl: null,
    },
    installDate: formatPastDate(10),
    consumerName: 'Theo Brandt',
    consumerEmail: 'theo@home.example',
    note: null,
    createdAt: new Date().toISOString(),
    remainingGrantDays: 80,
    ...fields,
  });
}

export function listInstallationRecords() {
  return getCollection('installationRecords')
    .filter((record) => !record.isDeleted)
    .map((record) => {
      const warranty = getCollection('warranties').find(({ serial }) => serial === record.serial);
      return { ...record, isExtended: Boolean(warranty), warrantyId: warranty?.id ?? null };
    });
}

function findStoredRecord(recordId) {
  return getCollection('installationRecords').find(({ id }) => id === recordId);
}

function getRecord(recordId) {
  const record = listInstallationRecords().find(({ id }) => id === recordId);
  if (!record) {
    throw new FakeApiError(404, { code: 'NOT_FOUND' });
  }
  return record;
}

function writeRecord(input, { replacesStoredRecord }) {
  const storedRecord = findStoredRecord(input.id);
  if (storedRecord?.isDeleted) {
    throw new FakeApiError(409, { code: 'INSTALLATION_RECORD_DELETED' });
  }
  const { products, serialRecord } = matchProducts({ serial: input.serial });
  if (!serialRecord) {
    throw new FakeApiError(404, { code: 'SERIAL_NOT_FOUND' });
  }
  const fields = { ...input, product: summarizeProduct(products[0]) };
  if (!storedRecord) {
    addInstallationRecord(fields);
  } else if (replacesStoredRecord) {
    Object.assign(storedRecord, fields);
  }
  return getRecord(input.id);
}

function listRecords({ query }) {
  const records = listInstallationRecords().filter(
    ({ consumerName, isExtended }) =>
      (consumerName ?? '').includes(query.q) && (query.filter === 'all' || !isExtended),
  );
  return createPage(records, query);
}

export const handlers = {
  'GET /installation-records': listRecords,
  'GET /installation-records/{id}': ({ params }) => getRecord(params.id),
  'POST /installation-records': ({ body }) => writeRecord(body, { replacesStoredRecord: false }),
  'PUT /installation-records/{id}': ({ params, body }) =>
    writeRecord({ ...body, ...params }, { replacesStoredRecord: true }),
  'DELETE /installation-records/{id}': ({ params }) => {
    findStoredRecord(getRecord(params.id).id).isDeleted = true;
  },
};
