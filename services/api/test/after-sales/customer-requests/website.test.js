import { expect, it } from 'vitest';
import {
  CONSUMER_CONTACT,
  createGoldOwner,
  createRequestInput,
  getAdminRequest,
  listOffers,
} from '../../factories/customer-requests.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  useTestServer,
} from '../../support/test-server.js';

const WEBSITE_API_KEY = 'website-key-for-tests';

useTestServer({ WEBSITE_API_KEY });

function submitRequest(input, token = WEBSITE_API_KEY) {
  return createClient({ token }).post('/website/customer-requests').send(input);
}

it('offers a request, and returns neither companies nor contact details', async () => {
  const input = createRequestInput();
  const owner = await createGoldOwner(input.postcode);

  const { body } = await submitRequest(input).expect(201);

  expect(Object.keys(body)).toEqual([
    'id',
    'country',
    'postcode',
    'description',
    'state',
    'createdAt',
  ]);
  expect(await listOffers(owner)).toMatchObject([{ id: body.id }]);
});

it('normalizes the input as people type it', async () => {
  const consumerContact = {
    name: ' Sanne de Wit ',
    email: 'Sanne@Home.example',
    phone: '015 212 3456',
  };

  const { body } = await submitRequest(
    createRequestInput({ country: 'nl', postcode: 'nl-2611et', consumerContact }),
  );

  expect(await getAdminRequest(body)).toMatchObject({
    source: 'website',
    country: 'NL',
    postcode: '2611 ET',
    consumerContact: {
      name: 'Sanne de Wit',
      email: 'sanne@home.example',
      phone: '+31152123456',
      street: null,
    },
  });
});

it('creates one request for concurrent repeats of an Idempotency-Key', async () => {
  const input = createRequestInput();
  const owner = await createGoldOwner(input.postcode);

  const responses = await sendConcurrentRequests(5, () =>
    submitRequest(input).set('Idempotency-Key', 'submission-1'),
  );

  expect(countStatuses(responses)).toEqual({ 201: 5 });
  expect(await listOffers(owner)).toHaveLength(1);
});

it('returns 409 for an Idempotency-Key that is repeated with other fields', async () => {
  await submitRequest(createRequestInput()).set('Idempotency-Key', 'submission-2').expect(201);

  const response = await submitRequest(createRequestInput()).set('Idempotency-Key', 'submission-2');

  expect([response.status, response.body.code]).toEqual([409, 'IDEMPOTENCY_KEY_REUSED']);
});

it('returns 401 for a wrong key', async () => {
  expect((await submitRequest(createRequestInput(), 'another-website-key')).status).toBe(401);
});

it.each([
  ['country', { country: 'Germany' }],
  ['postcode', { postcode: '1' }],
  ['description', { description: 'x'.repeat(2001) }],
  ['consumerContact', { consumerContact: null }],
  ['consumerContact.email', { consumerContact: { ...CONSUMER_CONTACT, email: 'eva' } }],
  ['consumerContact.phone', { consumerContact: { ...CONSUMER_CONTACT, phone: 'evenings' } }],
])('names an invalid %s', async (fieldPath, fields) => {
  const { body } = await submitRequest(createRequestInput(fields)).expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual([fieldPath]);
});
