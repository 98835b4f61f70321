import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findMappedTable } from '../../../src/catalog/imports/column-mapping.js';
import { RowParser } from '../../../src/catalog/imports/row-parser.js';
import { ProductImporter } from '../../../src/catalog/products/product-importer.js';
import { SerialImporter } from '../../../src/catalog/serials/serial-importer.js';
import { SparePartImporter } from '../../../src/catalog/spare-parts/spare-part-importer.js';
import { createRowReaders } from '../../../src/infrastructure/spreadsheets/row-readers.js';

export const IMPORTERS = {
  products: new ProductImporter(),
  serials: new SerialImporter(),
  'spare-parts': new SparePartImporter(),
};

/** Returns the `records` that an import would stage, and its `errors`. Needs no database. */
export async function parseFile(content, options = {}) {
  const { kind = 'products', fileName = 'file.csv', encoding = 'utf-8', mapping } = options;
  const directory = await mkdtemp(path.join(tmpdir(), 'fitterly-import-'));
  const buffer = Buffer.from(Array.isArray(content) ? content.join('\n') : content);
  const upload = {
    originalname: fileName,
    path: path.join(directory, 'upload'),
    size: buffer.length,
  };
  try {
    await writeFile(upload.path, buffer);
    const rowReaders = await createRowReaders(upload, encoding);
    const table = await findMappedTable(rowReaders, IMPORTERS[kind], mapping);
    const rowParser = new RowParser(IMPORTERS[kind], table.headers, mapping);
    const rows = [];
    for await (const row of table.readDataRows()) {
      rows.push(rowParser.parseRow(row));
    }
    return {
      records: rows.flatMap(({ values }) => values ?? []),
      errors: rows.flatMap(({ error }) => error ?? []),
    };
  } finally {
    await rm(directory, { recursive: true });
  }
}
