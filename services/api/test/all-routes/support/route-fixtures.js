import { randomUUID } from 'node:crypto';
import { FileStorage, Visibility } from '../../../src/infrastructure/files/file-storage.js';
import { importFile } from '../../catalog/imports/import-requests.js';
import { createAdministrator, createEmailAddress, createUser } from '../../factories/accounts.js';
import {
  createAwaitedFile,
  createProduct,
  createSerial,
  createSparePart,
} from '../../factories/catalog.js';
import { submitApplication } from '../../factories/certifications.js';
import { acceptOffer, createCustomerRequest } from '../../factories/customer-requests.js';
import { createBooking, createEvent } from '../../factories/events.js';
import { createInstallationRecord } from '../../factories/installation-records.js';
import { createFailedMail } from '../../factories/mails.js';
import { createNewsItem } from '../../factories/news.js';
import { listNotifications, notifyUser } from '../../factories/notifications.js';
import * as questionnaires from '../../factories/questionnaires.js';
import { createReward, redeemReward } from '../../factories/rewards.js';
import { createDraftNotice, publishNotice } from '../../factories/safety-notices.js';
import { buildScan, sendScans } from '../../factories/scans.js';
import { createPhoto, createTicket } from '../../factories/tickets.js';
import { createWarranty } from '../../factories/warranties.js';
import { createClient, testServer } from '../../support/test-server.js';

const IMPORT_MAPPING = {
  name: 'PIM',
  kind: 'products',
  columns: [
    { header: 'sku', field: 'materialNumber' },
    { header: 'title', field: 'name' },
  ],
};

async function selectId(recordPromise) {
  return { id: (await recordPromise).id };
}

async function requestSignInCode(path, email) {
  await createClient().post(path).send({ email });
  return { email, code: testServer.inbox.getLatestCode(email) };
}

async function createRegistration() {
  const credentials = await requestSignInCode('/auth/code', createEmailAddress());
  const { body } = await createClient().post('/auth/verify').send(credentials);
  return { registrationToken: body.registrationToken, inviteCode: undefined };
}

async function storeFile(visibility) {
  const storage = testServer.application.get(FileStorage);
  const url = await storage.saveBuffer(visibility, '.pdf', Buffer.from('%PDF-1.7'));
  const { searchParams } = new URL(storage.signUrl(url), testServer.url);
  return { fileName: url.split('/').at(-1), ...Object.fromEntries(searchParams) };
}

async function uploadProductFile({ administrator, materialNumber }, collection) {
  const { body } = await createClient(administrator)
    .post(`/admin/products/${materialNumber}/${collection}`)
    .field({ kind: 'drawing', title: 'Dimensions' })
    .attach('file', await createPhoto().toBuffer(), 'front.jpg');
  const { id, url } = body[collection]?.[0] ?? body;
  return { id, ids: [id], kind: 'drawing', sharedWith: '', fileName: url.split('/').at(-1) };
}

async function createStartedEvent({ owner }) {
  const event = await createEvent();
  const booking = await createBooking(owner, event);
  await testServer.database.executeStatement(
    "UPDATE events SET starts_at = '2020-01-01T09:00Z', ends_at = '2020-01-01T11:00Z' WHERE id = $1",
    [event.id],
  );
  return { eventId: event.id, id: booking.id };
}

async function changeThresholds({ administrator }) {
  const client = createClient(administrator);
  const { body: thresholds } = await client.get('/admin/status-thresholds');
  const silverMinPoints = thresholds.silverMinPoints === 900 ? 1000 : 900;
  await client.put('/admin/status-thresholds').send({ silverMinPoints, goldMinPoints: 3000 });
  return selectId((await client.get('/admin/status-thresholds/changes')).body.items[0]);
}

async function postRecord(account, path, fields) {
  return (await createClient(account).post(path).send(fields)).body;
}

function createCsvFile(text) {
  return { file: { fileName: 'import.csv', content: Buffer.from(text) } };
}

/**
 * Creates the records of the routes whose path, without `/admin`, starts with the key. A function
 * receives the accounts and the values of earlier matches, and returns request values by name.
 */
const ROUTE_FIXTURES = {
  '/administrators/{id}': () => selectId(createAdministrator()),
  '/auth/delete-account': createRegistration,
  '/auth/register': createRegistration,
  '/auth/verify': ({ path, administrator }) =>
    requestSignInCode(path.replace('verify', 'code'), administrator.email),
  '/bookings': async ({ path, owner }) =>
    path.startsWith('/admin')
      ? createStartedEvent({ owner })
      : selectId(createBooking(owner, await createEvent())),
  '/certifications': async ({ owner }) => {
    const line = await questionnaires.createProductLine();
    const { body } = await submitApplication({ user: owner, line });
    return { id: body.id, productLine: (await questionnaires.createProductLine()).name };
  },
  '/companies': ({ owner, employee }) => ({ id: owner.companyId, userId: employee.id }),
  '/companies/{id}/status-corrections': () => ({ status: 'Gold' }),
  '/company/invites': async ({ owner }) =>
    (await createClient(owner).post('/company/invites')).body,
  '/company/users': ({ employee }) => ({ id: employee.id }),
  '/customer-requests': ({ postcode }) => selectId(createCustomerRequest({ postcode })),
  '/customer-requests/{id}/reopen': async ({ owner, id }) => {
    await acceptOffer(owner, { id });
  },
  '/events/{id}': () => selectId(createEvent()),
  '/events/{id}/bookings': ({ actor }) => ({ userIds: [actor?.id ?? randomUUID()] }),
  '/events/{id}/mark-all-attended': async (values) => ({
    id: (await createStartedEvent(values)).eventId,
  }),
  '/failed-mails/{id}': async () => ({ id: await createFailedMail(createEmailAddress()) }),
  '/files': () => storeFile(Visibility.PUBLIC),
  '/import-file-previews': () => createCsvFile('sku,title\n100,Mixer'),
  '/import-keys/{id}': ({ administrator }) =>
    selectId(postRecord(administrator, '/admin/import-keys', { name: 'PIM' })),
  '/import-mappings': () => IMPORT_MAPPING,
  '/import-mappings/{id}': ({ administrator }) =>
    selectId(postRecord(administrator, '/admin/import-mappings', IMPORT_MAPPING)),
  '/import-row-previews': () => ({ ...IMPORT_MAPPING, headers: ['sku', 'title'] }),
  '/import-runs/{id}': () => selectId(importFile('products', 'materialNumber,name\n100,')),
  '/imported-files': () => createAwaitedFile(`${randomUUID()}.jpg`),
  '/imported-files/uploads': async ({ source }) => ({
    file: { fileName: source, content: await createPhoto().toBuffer() },
  }),
  '/imports/products': () => createCsvFile('materialNumber,name\n100,Mixer'),
  '/imports/serials': () => createCsvFile('serial,materialNumber\nAB123456,100'),
  '/imports/spare-parts': () => createCsvFile('partNumber,name\n200,Cartridge'),
  '/installation-records': async ({ owner }) => {
    const { id, projectId, serial, materialNumber } = await createInstallationRecord(owner);
    return { id, projectId, serial, materialNumber };
  },
  '/news/{id}': () => selectId(createNewsItem()),
  '/notifications': async ({ owner }) => {
    await notifyUser(owner);
    return selectId((await listNotifications(owner))[0]);
  },
  '/private-files': () => storeFile(Visibility.PRIVATE),
  '/product-lines/{id}': () => selectId(questionnaires.createProductLine()),
  '/products/': async () => {
    const { materialNumber } = await createProduct();
    return { materialNumber, code: materialNumber };
  },
  '/products/{materialNumber}/exploded-drawing': async ({ administrator }) => {
    const product = await createProduct();
    await createSparePart({ products: [product], position: '1' });
    const { id } = await uploadProductFile({ administrator, ...product }, 'media');
    return { materialNumber: product.materialNumber, mediaAssetId: id, position: '1' };
  },
  '/products/{materialNumber}/images': (values) => uploadProductFile(values, 'images'),
  '/products/{materialNumber}/media': (values) => uploadProductFile(values, 'media'),
  '/projects': async ({ owner }) => {
    const { id, projectId } = await createInstallationRecord(owner);
    return { id: projectId, recordIds: [id] };
  },
  '/quizzes': () => ({ ...questionnaires.QUIZ_FIELDS, productLine: null }),
  '/quizzes/{id}': async () => {
    const { id, revision } = await questionnaires.createQuiz();
    return { id, revision, answers: questionnaires.PASSING_ANSWERS };
  },
  '/quizzes/{id}/solution': async ({ actor, id }) => {
    await questionnaires.submitQuiz(actor, { id });
  },
  '/redemptions': async ({ owner }) =>
    selectId((await redeemReward(owner, await createReward())).body),
  '/rewards/{id}': async () => {
    const { id, costPoints } = await createReward();
    return { id, expectedCostPoints: costPoints };
  },
  '/safety-notice': async () => {
    const { id, materialNumber } = await createDraftNotice();
    return { id, noticeId: id, materialNumber };
  },
  '/safety-notices/{id}/': async (values) => {
    await publishNotice(values);
  },
  '/scans/{id}': async ({ owner }) =>
    selectId((await sendScans(owner, [buildScan('AB123456')]))[0]),
  '/search-misses/{id}': async ({ owner, administrator }) => {
    await createClient(owner).get('/spare-parts').query({ q: 'zzzz' });
    return selectId((await createClient(administrator).get('/admin/search-misses')).body.items[0]);
  },
  '/serials': async () => ({ materialNumber: (await createProduct()).materialNumber }),
  '/serials/{serial}': async () => ({ serial: (await createSerial()).serial }),
  '/spare-part-fits': async () => ({ partNumber: (await createSparePart()).partNumber }),
  '/spare-parts/{partNumber}': async () => {
    const product = await createProduct();
    const { partNumber } = await createSparePart({ products: [product] });
    return { partNumber, materialNumber: product.materialNumber, validFrom: '2020-01-01' };
  },
  '/status-thresholds/changes/{id}': changeThresholds,
  '/survey-text-answers': async () => ({
    surveyId: (await questionnaires.createSurvey()).id,
    questionIndex: 2,
  }),
  '/surveys': () => questionnaires.SURVEY_FIELDS,
  '/surveys/{id}': async () => {
    const { id, revision } = await questionnaires.createSurvey();
    return { id, revision, answers: [0, 4, 'More videos'] };
  },
  '/synonyms': async ({ administrator }) =>
    (
      await createClient(administrator)
        .post('/admin/synonyms')
        .send({ words: ['Hahn', 'Kran'] })
    ).body,
  '/thumbnails': async ({ administrator }) =>
    uploadProductFile({ administrator, ...(await createProduct()) }, 'images'),
  '/tickets': async ({ owner, administrator }) => ({
    ...(await selectId(createTicket(owner))),
    materialNumber: (await createProduct()).materialNumber,
    assigneeId: administrator.id,
  }),
  '/users/{id}': async ({ owner }) =>
    selectId(createUser({ role: 'employee', companyId: owner.companyId })),
  '/warranty-extensions': async ({ owner }) => ({
    ...(await selectId(createWarranty(owner))),
    serial: (await createSerial()).serial,
  }),
};

/** Returns `context` with the request values of `context.path`, whose records belong to `owner`. */
export async function createRouteValues(context) {
  const values = { ...context };
  for (const [prefix, createValues] of Object.entries(ROUTE_FIXTURES)) {
    if (context.path.replace(/^\/admin\//, '/').startsWith(prefix)) {
      Object.assign(values, await createValues(values));
    }
  }
  return values;
}
