import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApiDocument from '../../../../services/api/openapi.json';

function createValidator(options) {
  const ajv = addFormats(new Ajv({ strict: false, validateSchema: false, ...options }));
  return ajv.addSchema({ components: openApiDocument.components }, 'openapi');
}

const jsonValidator = createValidator();
// Query parameters arrive as strings.
const queryValidator = createValidator({ coerceTypes: true });

// Paths without parameters come first, so that /products/lookup is not a material number.
const paths = Object.keys(openApiDocument.paths).sort(
  (first, second) => first.split('{').length - second.split('{').length,
);

/** Returns the documented `route`, such as `GET /products/{materialNumber}`, with its `params`. */
export function matchOperation(method, pathname) {
  for (const path of paths) {
    const operation = openApiDocument.paths[path][method.toLowerCase()];
    const match =
      operation && new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
    if (match) {
      const params = Object.entries(match.groups ?? {}).map(([name, value]) => [
        name,
        decodeURIComponent(value),
      ]);
      const [status, response] = Object.entries(operation.responses)[0];
      return {
        route: `${method} ${path}`,
        params: Object.fromEntries(params),
        status: Number(status),
        parameters: operation.parameters,
        requestSchema: operation.requestBody?.content['application/json']?.schema,
        responseSchema: response.content?.['application/json']?.schema,
      };
    }
  }
  throw new Error(`${method} ${pathname} is not in openapi.json`);
}

/** Compiles `schema` once per `description`. */
function assertValid(validator, schema = {}, value, description) {
  const schemaKey = encodeURIComponent(description);
  if (!validator.getSchema(schemaKey)) {
    const json = JSON.stringify(schema).replaceAll('"#/components/', '"openapi#/components/');
    validator.addSchema(JSON.parse(json), schemaKey);
  }
  if (!validator.validate(schemaKey, value)) {
    throw new Error(`${description} violates openapi.json: ${validator.errorsText()}`);
  }
}

export function validateRequest({ route, parameters, requestSchema }, { query, body }) {
  const queryParameters = parameters.filter((parameter) => parameter.in === 'query');
  const querySchema = {
    type: 'object',
    properties: Object.fromEntries(queryParameters.map(({ name, schema }) => [name, schema])),
    required: queryParameters.filter(({ required }) => required).map(({ name }) => name),
    additionalProperties: false,
  };
  assertValid(queryValidator, querySchema, { ...query }, `Query of ${route}`);
  assertValid(jsonValidator, requestSchema, body ?? {}, `Request body of ${route}`);
}

export function validateResponse({ route, responseSchema }, body) {
  assertValid(jsonValidator, responseSchema, body, `Fake response of ${route}`);
}
