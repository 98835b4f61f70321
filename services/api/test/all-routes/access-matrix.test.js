import { describe, expect, it } from 'vitest';
import { listOperations } from '../support/operations.js';
import { useTestServer } from '../support/test-server.js';
import {
  WEBSITE_API_KEY,
  createValidRequest,
  replaceActor,
  sendRequest,
} from './support/requests.js';

const ACTOR_NAMES = ['anonymous', 'website', 'employee', 'owner', 'otherOwner', 'administrator'];
const OK = '2xx';

// The first row whose pattern matches a route gives its status for each of ACTOR_NAMES. The rows
// do not read the declared policies, so a wrong declaration fails here.
const ACCESS_MATRIX = [
  [
    / (\/admin)?\/auth\/(code|verify|register|delete-account)| \/(health|files|private-files|thumbnails|program-settings)/,
    [OK, OK, OK, OK, OK, OK],
  ],
  [/ \/admin\//, [401, 401, 401, 401, 401, OK]],
  [/ \/website\//, [401, OK, 401, 401, 401, 401]],
  // One record of the company, for owners.
  [/ \/(company\/\w+|customer-requests|warranty-extensions)\/\{/, [401, 401, 403, OK, 404, 401]],
  // Other routes for owners.
  [
    /(PATCH|DELETE) \/company$| \/(company\/invites|customer-requests|warranty-extensions)/,
    [401, 401, 403, OK, OK, 401],
  ],
  [/POST \/rewards\/\{id\}\/redemptions/, [401, 401, 403, OK, OK, 401]],
  // One record of the owner as a user.
  [/ \/(bookings|notifications|scans|tickets)\/\{/, [401, 401, 404, OK, 404, 401]],
  // The team shares the owner's project and record, but an employee does not delete or extend them.
  [/DELETE \/(installation-records|projects)| \/projects\/\{id\}\//, [401, 401, 403, OK, 404, 401]],
  // The body of each POST repeats the ID of the owner's project or record.
  [
    /POST \/(installation-records|projects)| \/(installation-records|projects)\/\{/,
    [401, 401, OK, OK, 404, 401],
  ],
  // The last owner must first hand the company over or close it.
  [/DELETE \/me$/, [401, 401, OK, 409, 409, 401]],
  [/./, [401, 401, OK, OK, OK, 401]],
];

// As ACCESS_MATRIX, for the routes below /admin and the staff roles `service` and `editor`.
const STAFF_MATRIX = [
  [/\/auth\/|\/administrators\/me|\/statistics$/, [OK, OK]],
  [/GET \/admin\/(events|product-lines)/, [OK, OK]],
  // Personal data below an editor's resources.
  [/\/mark-all-attended/, [OK, 403]],
  [/\/(quizzes|surveys)\/\{id\}\/export/, [403, 403]],
  // Operations and companies.
  [/admin\/(bookings|certifications|customer-requests|redemptions|tickets)/, [OK, 403]],
  [
    /admin\/(companies|installation-records|points-entries|projects|warranty-extensions)/,
    [OK, 403],
  ],
  [/GET \/admin\/users/, [OK, 403]],
  // Catalog and publishing.
  [/admin\/(catalog-|file-matches|import|product|search|serials|spare-part|synonym)/, [403, OK]],
  [/admin\/(events|news|quizzes|rewards|safety-notices|surveys)/, [403, OK]],
  [/./, [403, 403]],
];

const PRIVATE_LIST_PATHS = [
  '/bookings',
  '/company/users',
  '/customer-requests',
  '/installation-records',
  '/notifications',
  '/projects',
  '/redemptions',
  '/tickets',
  '/warranty-extensions',
];

const OPERATIONS = listOperations();

useTestServer({ WEBSITE_API_KEY, LOG_LEVEL: 'error' });

async function expectMatrixRow(matrix, actorNames, operation) {
  const [, expectedStatuses] = matrix.find(([pattern]) => pattern.test(operation.name));
  let request;

  for (const [index, actorName] of actorNames.entries()) {
    // The guard refuses a request before it reaches any record, so it needs no new ones.
    request =
      request && [401, 403].includes(expectedStatuses[index])
        ? await replaceActor(request, actorName)
        : await createValidRequest(operation, actorName);

    const response = await sendRequest(operation, request);

    const status = response.ok ? OK : response.status;
    expect(status, `${actorName}: ${response.text}`).toBe(expectedStatuses[index]);
  }
}

describe.each(OPERATIONS.map((operation) => [operation.name, operation]))(
  '%s',
  (name, operation) => {
    it('answers each actor as the access matrix specifies', () =>
      expectMatrixRow(ACCESS_MATRIX, ACTOR_NAMES, operation));

    if (operation.path.startsWith('/admin/')) {
      it('answers each staff role as the staff matrix specifies', () =>
        expectMatrixRow(STAFF_MATRIX, ['service', 'editor'], operation));
    }
  },
);

describe.each(PRIVATE_LIST_PATHS)('GET %s', (path) => {
  const operation = OPERATIONS.find(({ name }) => name === `GET ${path}`);

  it.each([
    ['owner', true],
    ['otherOwner', false],
  ])("lists the owner's record for %s: %s", async (actorName, isListed) => {
    const request = await createValidRequest(operation, actorName);

    const response = await sendRequest(operation, { ...request, query: {} });

    expect([response.status, response.text.includes(request.recordId)]).toEqual([200, isListed]);
  });
});
