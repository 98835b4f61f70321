import { readFileSync } from 'node:fs';

/** Lists every route of `openapi.json` with its access policy and input schemas. */
export function listOperations() {
  const json = readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8');
  const { paths, components } = JSON.parse(json);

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
        auditAction: operation['x-audit-action'],
        parameters: operation.parameters,
        bodySchema: content?.schema,
        isMultipart: contentType === 'multipart/form-data',
      };
    }),
  );
}
