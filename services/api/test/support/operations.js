import { readFileSync } from 'node:fs';
import { createOpenApiDocument } from '../../src/http/openapi.js';
import { testServer } from './test-server.js';

function extractOperations({ paths, components }) {
  function resolveReference(key, value) {
    return value?.$ref ? components.schemas[value.$ref.split('/').at(-1)] : value;
  }

  const resolvedPaths = JSON.parse(JSON.stringify(paths, resolveReference));
  return Object.entries(resolvedPaths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => {
      const [contentType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
      return {
        name: `${method.toUpperCase()} ${path}`,
        method,
        path,
        policy: operation['x-access-policy'],
        parameters: operation.parameters,
        bodySchema: content?.schema,
        isMultipart: contentType === 'multipart/form-data',
      };
    }),
  );
}

/** Lists every route of the running server with its access policy and input schemas. */
export function listOperations() {
  return extractOperations(createOpenApiDocument(testServer.application));
}

/** Lists the routes of `openapi.json`, for tests that are generated before a server runs. */
export function listDocumentedOperations() {
  const json = readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8');
  return extractOperations(JSON.parse(json));
}
