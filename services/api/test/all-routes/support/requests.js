import { createAdministrator, createUser } from '../../factories/accounts.js';
import { testServer } from '../../support/test-server.js';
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
    DELETE FROM sign_in_failures;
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

function resolveActor(accounts, actorName) {
  return STAFF_ROLES.includes(actorName)
    ? createAdministrator({ role: actorName })
    : accounts[actorName];
}

/** Returns a valid request of `actorName` on new records, which belong to the account `owner`. */
export async function createValidRequest({ path, parameters, bodySchema }, actorName) {
  await resetGlobalState();
  const accounts = await createAccounts();
  const actor = await resolveActor(accounts, actorName);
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
    accounts,
    actor,
    recordId: values.id,
    path: createParameters(pathParameters, values),
    query: createParameters(queryParameters, values),
    header: {},
    body: bodySchema && createExampleValue(bodySchema, '', values),
  };
}

/** Returns `request`, on the same records, as `actorName` would send it. */
export async function replaceActor(request, actorName) {
  return { ...request, actor: await resolveActor(request.accounts, actorName) };
}

/** Returns the text by which a URL or a form represents `value`. */
export function formatText(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

/** Returns `[name, textOrFile]` entries: none for null, and one for each item of an array. */
export function listFormEntries(fields) {
  return Object.entries(fields).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => [name, value?.content ? value : formatText(value)]),
  );
}

function createFormData(fields) {
  const formData = new FormData();
  for (const [name, value] of listFormEntries(fields)) {
    formData.append(name, value.content ? new File([value.content], value.fileName) : value);
  }
  return formData;
}

async function encodeBody(operation, { body, rawBody }) {
  if (!operation.bodySchema) {
    return {};
  }
  if (!operation.isMultipart || rawBody) {
    return { contentType: 'application/json', payload: rawBody ?? JSON.stringify(body) };
  }
  const form = new Response(createFormData(body));
  return {
    contentType: form.headers.get('Content-Type'),
    payload: Buffer.from(await form.arrayBuffer()),
  };
}

/**
 * Returns `{status, ok, text, body}`. `request.rawBody` replaces the JSON of `request.body`.
 * The request is injected, since a connection would cost more than most routes do.
 */
export async function sendRequest(operation, request) {
  const { actor, path, query, header } = request;
  const pathname = operation.path.replace(/\{(\w+)\}/g, (match, name) =>
    encodeURIComponent(formatText(path[name])),
  );
  const { contentType, payload } = await encodeBody(operation, request);
  const response = await testServer.application.inject({
    method: operation.method,
    url: `${pathname}?${new URLSearchParams(listFormEntries(query))}`,
    headers: {
      ...(actor && { Authorization: `Bearer ${actor.token}` }),
      ...(contentType && { 'Content-Type': contentType }),
      ...header,
    },
    payload,
  });
  const { statusCode: status, body: text, headers } = response;
  const isJson = headers['content-type']?.includes('json') && !headers['content-encoding'];
  return { status, ok: status < 300, text, body: isJson ? response.json() : undefined };
}
