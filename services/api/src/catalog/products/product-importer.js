import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { parseText } from '../../infrastructure/spreadsheets/cells.js';
import { CatalogChanges } from './catalog-changes.js';
import {
  parseEan,
  parseIdentifier,
  parseName,
  parsePlainText,
  requireCells,
} from './cell-parsers.js';
import * as sql from './product-importer.sql.js';
import { CATALOG_TEXT_LIMITS } from './products.schemas.js';
import { rejectLeadingZeroVariants } from './staged-identifiers.js';

/** Keeps the order of `specs`. An object would move numeric labels to the front. */
function serializeSpecs(specs) {
  const members = specs.map(
    ({ label, value }) => `${JSON.stringify(label)}:${JSON.stringify(value)}`,
  );
  return `{${members.join(',')}}`;
}

/** An `Importer`, as the imports feature defines it. */
@Injectable()
@Dependencies(Clock, CatalogChanges)
export class ProductImporter {
  requiredFields = ['materialNumber', 'name'];
  optionalFields = ['ean', 'category', 'series', 'finish', 'modelNumber'];
  fileFields = ['image', 'video', 'drawing', 'bim', 'pdf'];
  hasSpecFields = true;
  stagingColumns = {
    materialNumber: 'text',
    materialKey: 'text COLLATE "C"',
    name: 'text',
    ean: 'text',
    category: 'text',
    series: 'text',
    finish: 'text',
    modelNumber: 'text',
    specsJson: 'json',
    files: 'json',
  };

  constructor(clock, catalogChanges) {
    this.clock = clock;
    this.catalogChanges = catalogChanges;
  }

  parseRecord(record, identifierLength) {
    requireCells(record, this.requiredFields);
    const materialNumber = parseIdentifier(record, 'materialNumber', identifierLength);
    const specs = record.specs.map(({ label, value }) => ({
      label,
      value: parseText({ [label]: value }, label, CATALOG_TEXT_LIMITS.specValue),
    }));
    return {
      materialNumber: materialNumber.text,
      materialKey: materialNumber.key,
      name: parseName(record),
      ean: parseEan(record, 'ean'),
      category: parsePlainText(record, 'category', CATALOG_TEXT_LIMITS.category),
      series: parsePlainText(record, 'series', CATALOG_TEXT_LIMITS.series),
      finish: parsePlainText(record, 'finish', CATALOG_TEXT_LIMITS.finish),
      modelNumber: record.modelNumber && parseIdentifier(record, 'modelNumber').text,
      specs,
      specsJson: serializeSpecs(specs),
      files: record.files,
    };
  }

  async mergeRows(staging, importedFiles) {
    const { transaction } = staging;
    await staging.rejectDuplicates('materialNumber', 'material_key');
    await rejectLeadingZeroVariants(staging, 'materialNumber', {
      tableName: 'products',
      keyColumn: 'material_key',
      numberColumn: 'material_number',
      sameRecordCondition: sql.IS_SAME_PRODUCT,
    });

    // Before the update, this reaches the other finishes of a product's previous model.
    await this.catalogChanges.markProductsChanged(
      transaction,
      await staging.queryIds(sql.SELECT_PRODUCTS_LEAVING_MODEL),
    );
    const changedIds = await staging.queryIds(sql.UPDATE_CHANGED_PRODUCTS);
    const createdIds = await staging.queryIds(sql.INSERT_NEW_PRODUCTS, [
      this.clock.getCurrentTime(),
    ]);
    await staging.updateStatistics('products');
    const attachedIds = await importedFiles.attachProductFiles(transaction, sql.SELECT_FILES);
    const writtenIds = [...new Set([...changedIds, ...createdIds, ...attachedIds])];
    await this.catalogChanges.markProductsChanged(transaction, writtenIds);

    return {
      recordCount: staging.rowCount,
      createdCount: createdIds.length,
      updatedCount: writtenIds.length - createdIds.length,
    };
  }
}
