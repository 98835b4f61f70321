import { createOpenApiDocument } from '../../src/http/openapi.js';
import { testServer } from './test-server.js';

/** Lists every route of the running server with its access policy. */
export function listOperations() {
  const { paths } = createOpenApiDocument(testServer.application);
  return Object.entries(paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
      method,
      path,
      policy: operation['x-access-policy'],
    })),
  );
}
