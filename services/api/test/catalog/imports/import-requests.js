import { beforeEach } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createClient, testServer } from '../../support/test-server.js';

export function useEmptyCatalog() {
  beforeEach(async () => {
    for (const tableName of ['serials', 'spare_parts', 'products']) {
      await testServer.database.executeStatement(`DELETE FROM ${tableName}`);
    }
  });
}

/** `content` is a Buffer, a string or an array of lines. Returns the response body. */
export async function uploadFile(path, content, query = {}, fileName = 'file.csv') {
  const response = await createClient(await createAdministrator())
    .post(`/admin/${path}`)
    .query(query)
    .attach('file', Buffer.from(Array.isArray(content) ? content.join('\n') : content), fileName);
  return response.body;
}

export function importFile(kind, ...uploadArguments) {
  return uploadFile(`imports/${kind}`, ...uploadArguments);
}

export async function lookUpCode(code) {
  const response = await createClient(await createUser())
    .get('/products/lookup')
    .query({ code });
  return response.body;
}

export async function getProduct(materialNumber) {
  return (await lookUpCode(materialNumber)).product;
}
