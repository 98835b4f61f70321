import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../../infrastructure/common/clock.js';
import { parseText } from '../../../infrastructure/spreadsheets/cells.js';
import { CATALOG_TEXT_LIMITS } from '../../products/products.schemas.js';
import { parseEan, parseIdentifier } from '../../products/cell-parsers.js';

const MERGE_STORED_SPECS = `
  UPDATE staged SET specs = merge_specs(products.specs, staged.specs)
  FROM products
  WHERE products.material_key = staged.material_key AND products.specs::text <> staged.specs::text`;

const MERGED_VALUES = `
  staged.name, coalesce(staged.ean, products.ean), coalesce(staged.category, products.category)`;

const UPDATE_CHANGED_PRODUCTS = `
  UPDATE products SET (name, ean, category, specs, updated_at) = (${MERGED_VALUES}, staged.specs, $1)
  FROM staged
  WHERE products.material_key = staged.material_key
    AND (products.name, products.ean, products.category, json_strip_nulls(products.specs)::text)
      IS DISTINCT FROM (${MERGED_VALUES}, staged.specs::text)`;

const INSERT_NEW_PRODUCTS = `
  INSERT INTO products (material_number, material_key, name, ean, category, specs, updated_at)
  SELECT material_number, material_key, name, ean, category, specs, $1 FROM staged
  WHERE NOT EXISTS (SELECT FROM products WHERE material_key = staged.material_key)
  ORDER BY line_number`;

@Injectable()
@Dependencies(Clock)
export class ProductImporter {
  columnNames = ['materialNumber', 'name', 'ean', 'category'];
  hasSpecColumns = true;
  stagingColumns =
    'material_number text, material_key text COLLATE "C", name text, ean text, category text, specs json';

  constructor(clock) {
    this.clock = clock;
  }

  parseRecord(record) {
    const materialNumber = parseIdentifier(record, 'materialNumber');
    const specs = Object.keys(record.specs).map((label) => [
      label,
      parseText(record.specs, label, CATALOG_TEXT_LIMITS.specValue),
    ]);
    return [
      materialNumber.text,
      materialNumber.key,
      parseText(record, 'name', CATALOG_TEXT_LIMITS.name),
      parseEan(record, 'ean'),
      parseText(record, 'category', CATALOG_TEXT_LIMITS.category),
      JSON.stringify(Object.fromEntries(specs)),
    ];
  }

  async mergeRows(staging) {
    await staging.rejectDuplicates('materialNumber', 'material_key');
    await staging.rejectTruncatedCopies('materialNumber', {
      tableName: 'products',
      keyColumn: 'material_key',
      numberColumn: 'material_number',
    });

    const currentTime = this.clock.getCurrentTime();
    await staging.executeStatement(MERGE_STORED_SPECS);
    const updatedCount = await staging.executeStatement(UPDATE_CHANGED_PRODUCTS, [currentTime]);
    const createdCount = await staging.executeStatement(INSERT_NEW_PRODUCTS, [currentTime]);
    return { recordCount: staging.rowCount, createdCount, updatedCount };
  }
}
