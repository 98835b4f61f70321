import { randomUUID } from 'node:crypto';
import { addRecord, createPage, getCollection } from '../collections';
import { summarizeProduct } from './products';

/** Publishes a notice for March 2025. `pageFields` override its page of affected serials. */
export function addSafetyNotice(product, pageFields) {
  const notice = {
    id: randomUUID(),
    title: 'Risk of scalding',
    description: 'The safety stop can fail.',
    instructions: 'Replace the cartridge.',
    producedFrom: '2025-03-01',
    producedUntil: '2025-03-31',
    issuedAt: '2026-02-01T09:00:00.000Z',
  };
  product.safetyNotices.push(notice);
  product.updatedAt = notice.issuedAt;
  addRecord('affectedSerialPages', {
    notice,
    product: summarizeProduct(product),
    withdrawnAt: null,
    withdrawalReason: null,
    items: [],
    unaffectedSerials: [],
    ...pageFields,
  });
  return notice;
}

export function createAffectedSerial(fields) {
  return {
    serial: 'SN100001',
    productionDate: '2025-03-15',
    installDate: '2025-06-02',
    consumerName: 'Eva Lang',
    warrantyId: null,
    installationRecordId: randomUUID(),
    ...fields,
  };
}

export const handlers = {
  'GET /safety-notices/{id}/affected-serials': ({ params, query }) => {
    const page = getCollection('affectedSerialPages').find(({ notice }) => notice.id === params.id);
    return { ...page, ...createPage(page.items, query), totalCount: page.items.length };
  },
};
