import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApiDocument from '../../../../services/api/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));
ajv.addSchema(openApiDocument, 'openapi');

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
        schema: response.content?.['application/json']?.schema,
      };
    }
  }
  throw new Error(`${method} ${pathname} is not in openapi.json`);
}

export function validateResponse({ route, schema }, body) {
  if (schema && !ajv.validate(`openapi${schema.$ref}`, body)) {
    throw new Error(`Fake response of ${route} violates openapi.json: ${ajv.errorsText()}`);
  }
}
