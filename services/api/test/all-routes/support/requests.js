import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createClient, testServer } from '../../support/test-server.js';
import { createExampleValue } from './example-values.js';
import { createRouteValues } from './route-fixtures.js';

export const WEBSITE_API_KEY = 'website-key-for-tests';
const POSTCODE = '10115';
const OTHER_POSTCODE = '80331';
const GOLD_POINTS = 5000;
const STAFF_ROLES = ['service', 'editor'];

/** Undoes the global effects of earlier requests, which would make later ones fail early or run slowly. */
async function resetGlobalState() {
  await testServer.database.sendQuery(`
    DELETE FROM sign_in_codes;
    DELETE FROM sign_in_ip_failures;
    DELETE FROM outgoing_mails;
    SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs;
    DELETE FROM customer_requests;
    UPDATE companies SET postcode = '${OTHER_POSTCODE}' WHERE postcode = '${POSTCODE}';
    UPDATE status_thresholds SET silver_min_points = 1000, gold_min_points = 3000;
  `);
}

async function createAccounts() {
  const owner = await createUser({ company: { points: GOLD_POINTS, postcode: POSTCODE } });
  return {
    anonymous: null,
    website: { token: WEBSITE_API_KEY },
    owner,
    employee: await createUser({ role: 'employee', companyId: owner.companyId }),
    otherOwner: await createUser({ company: { points: GOLD_POINTS, postcode: OTHER_POSTCODE } }),
    administrator: await createAdministrator(),
  };
}

function createParameters(parameters, values) {
  return Object.fromEntries(
    parameters.map(({ name, schema }) => [name, createExampleValue(schema, name, values)]),
  );
}

/** Returns a valid request of `actorName` on new records, which belong to the account `owner`. */
export async function createValidRequest({ path, parameters, bodySchema }, actorName) {
  await resetGlobalState();
  const accounts = await createAccounts();
  const actor = STAFF_ROLES.includes(actorName)
    ? await createAdministrator({ role: actorName })
    : accounts[actorName];
  const { companyId } = accounts.owner;
  const values = await createRouteValues({
    ...accounts,
    actor,
    path,
    companyId,
    postcode: POSTCODE,
  });
  const pathParameters = parameters.filter((parameter) => parameter.in === 'path');
  const queryParameters = parameters.filter(
    (parameter) => parameter.in === 'query' && (parameter.required || parameter.name in values),
  );
  return {
    actor,
    recordId: values.id,
    path: createParameters(pathParameters, values),
    query: createParameters(queryParameters, values),
    header: {},
    body: bodySchema && createExampleValue(bodySchema, '', values),
  };
}

function formatText(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

function attachFormData(httpRequest, body) {
  for (const [name, values] of Object.entries(body)) {
    for (const value of [values ?? []].flat()) {
      if (value?.content) {
        httpRequest.attach(name, value.content, value.fileName);
      } else {
        httpRequest.field(name, formatText(value));
      }
    }
  }
  return httpRequest;
}

/** `rawBody` replaces the JSON of `body`. */
export function sendRequest(operation, { actor, path, query, header, body, rawBody }) {
  const pathname = operation.path.replace(/\{(\w+)\}/g, (match, name) =>
    encodeURIComponent(formatText(path[name])),
  );
  const searchParams = new URLSearchParams(
    Object.entries(query).flatMap(([name, values]) =>
      [values ?? []].flat().map((value) => [name, formatText(value)]),
    ),
  );
  const client = createClient(actor);
  const httpRequest = client[operation.method](`${pathname}?${searchParams}`).set(header);
  if (!operation.bodySchema) {
    return httpRequest;
  }
  return operation.isMultipart && !rawBody
    ? attachFormData(httpRequest, body)
    : httpRequest.type('json').send(rawBody ?? JSON.stringify(body));
}
