import { beforeEach, expect } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createClient, testServer } from '../../support/test-server.js';

let employee;

/** Starts each test with an empty catalog, since a search sees every row. */
export function useEmptyCatalog() {
  beforeEach(async () => {
    await testServer.database.executeStatement('DELETE FROM products');
    await testServer.database.executeStatement('DELETE FROM spare_parts');
    employee = await createUser({ role: 'employee' });
  });
}

export function sendQuery(path, query = {}) {
  return createClient(employee).get(path).query(query);
}

/** Follows `nextCursor` to the end, and returns the items of all pages. */
export async function listAllItems(path, query) {
  const items = [];
  let cursor;
  do {
    const response = await sendQuery(path, { ...query, cursor });
    expect(response.status).toBe(200);
    items.push(...response.body.items);
    cursor = response.body.nextCursor;
  } while (cursor);
  return items;
}

export async function listNames(path, query) {
  const items = await listAllItems(path, query);
  return items.map((item) => item.name);
}

/** Creates products with the material numbers `${prefix}1` to `${prefix}${count}`. */
export function createProducts(prefix, count) {
  return testServer.database.queryRows(
    `INSERT INTO products (material_number, material_key, name, updated_at)
     SELECT $1 || number, $1 || number, 'Basin mixer', $3 FROM generate_series(1, $2) AS number
     RETURNING id, material_number`,
    [prefix, count, testServer.clock.getCurrentTime()],
  );
}

export function searchPartNames(q) {
  return listNames('/spare-parts', { q });
}
