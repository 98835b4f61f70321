import { normalizeIdentifier } from '../../src/infrastructure/common/identifiers.js';
import { testServer } from '../support/test-server.js';

let sequenceNumber = 0;

function createIdentifier(prefix) {
  sequenceNumber += 1;
  return `${prefix}${String(sequenceNumber).padStart(7, '0')}`;
}

export function createProduct({
  materialNumber = createIdentifier('M'),
  name = 'Basin mixer',
  series = null,
  finish = null,
  modelNumber = null,
  ean = null,
  category = null,
  specs = {},
} = {}) {
  return testServer.database.queryRow(
    `INSERT INTO products (material_number, material_key, name, ean, category, specs, updated_at,
       series, finish, model_number)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING id, material_number, name, ean`,
    [
      materialNumber,
      normalizeIdentifier(materialNumber),
      name,
      ean,
      category,
      specs,
      testServer.clock.getCurrentTime(),
      series,
      finish,
      modelNumber,
    ],
  );
}

export async function createSerial({
  product,
  serial = createIdentifier('SN'),
  productionDate = '2026-05-04',
} = {}) {
  const { id: productId } = product ?? (await createProduct());
  return testServer.database.queryRow(
    `INSERT INTO serials (serial, product_id, production_date) VALUES ($1, $2, $3)
     RETURNING serial, product_id, production_date`,
    [serial, productId, productionDate],
  );
}

export async function createSparePart({
  partNumber = createIdentifier('P'),
  name = 'Cartridge',
  products = [],
  position = null,
  validFrom = null,
  validTo = null,
  successor,
} = {}) {
  const { database } = testServer;
  const sparePart = await database.queryRow(
    `INSERT INTO spare_parts (part_number, part_key, name, successor_id) VALUES ($1, $2, $3, $4)
     RETURNING id, part_number, name`,
    [partNumber, normalizeIdentifier(partNumber), name, successor?.id],
  );
  await database.executeStatement(
    `INSERT INTO product_spare_parts (product_id, spare_part_id, position, valid_from, valid_to)
     SELECT unnest($1::integer[]), $2, $3, $4, $5`,
    [products.map((product) => product.id), sparePart.id, position, validFrom, validTo],
  );
  return sparePart;
}

/** Makes a new product wait for the picture `source`, as an import does. */
export async function createAwaitedFile(source) {
  return testServer.database.queryRow(
    `WITH file AS (
       INSERT INTO imported_files (source, source_key, format, updated_at)
       VALUES ($1, get_file_source_key($1), 'picture', now()) RETURNING id
     )
     INSERT INTO file_references (file_id, product_id, field, sort_index)
     SELECT id, $2, 'image', 1 FROM file RETURNING file_id AS id, $1 AS source`,
    [source, (await createProduct()).id],
  );
}
