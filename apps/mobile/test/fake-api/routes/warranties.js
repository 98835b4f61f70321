import { randomUUID } from 'node:crypto';
import { addRecord, createPage, getCollection } from '../collections';
import { FakeApiError } from '../FakeApiError';
import { getCompany } from './company';
import { getStatusSummary } from './status';
import { addPrivateFile } from './library';
import { matchProducts, summarizeProduct } from './products';

export function addWarranty(fields) {
  return addRecord('warranties', {
    id: randomUUID(),
    companyId: getCompany().id,
    serial: 'SN000001',
    productionDate: null,
    safetyNotices: [],
    product: {
      materialNumber: '410.101.00.1',
      name: 'Shower',
      series: null,
      finish: null,
      category: null,
      imageUrl: null,
    },
    consumerName: 'Theo Brandt',
    consumerEmail: 'theo@home.example',
    installDate: '2027-03-01',
    extraYears: 1,
    grantedAt: '2027-03-02T09:00:00.000Z',
    state: 'granted',
    voidedAt: null,
    voidReason: null,
    certificateUrl: addPrivateFile('.pdf'),
    confirmationState: 'sent',
    remainingResendCount: 3,
    ...fields,
  });
}

function listGrantedWarranties() {
  return getCollection('warranties').filter(({ state }) => state === 'granted');
}

function findWarranty(warrantyId) {
  return getCollection('warranties').find(({ id }) => id === warrantyId);
}

function getAllowance() {
  const { yearlyLimit = 0, extraYears = 0 } =
    getStatusSummary().benefits.findLast(
      ({ type, isUnlocked }) => type === 'warrantyExtensions' && isUnlocked,
    ) ?? {};
  const remainingCount = Math.max(yearlyLimit - listGrantedWarranties().length, 0);
  return { year: 2027, yearlyLimit, extraYears, remainingCount };
}

function lookUpSerial(serial) {
  const { products, serialRecord } = matchProducts({ serial });
  if (!serialRecord) {
    throw new FakeApiError(404, { code: 'SERIAL_NOT_FOUND' });
  }
  const isExtended = listGrantedWarranties().some((warranty) => warranty.serial === serial);
  const [product] = products;
  return {
    serial,
    productionDate: serialRecord.productionDate,
    product: summarizeProduct(product),
    safetyNotices: product.safetyNotices,
    isExtended,
  };
}

function grantWarranty({ body }) {
  if (getAllowance().remainingCount === 0) {
    throw new FakeApiError(409, { code: 'YEARLY_LIMIT_REACHED' });
  }
  return addWarranty({ ...body, product: lookUpSerial(body.serial).product });
}

function resendConfirmation({ params, body }) {
  const warranty = findWarranty(params.id);
  return Object.assign(warranty, body, { remainingResendCount: warranty.remainingResendCount - 1 });
}

export const handlers = {
  'GET /warranty-extensions': ({ query }) => ({
    ...createPage(getCollection('warranties'), query),
    ...getAllowance(),
  }),
  'GET /warranty-extensions/serial-lookup': ({ query }) => lookUpSerial(query.serial),
  'GET /warranty-extensions/{id}': ({ params }) => findWarranty(params.id),
  'POST /warranty-extensions': grantWarranty,
  'POST /warranty-extensions/{id}/resend': resendConfirmation,
};
