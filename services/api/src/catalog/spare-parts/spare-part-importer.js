import { Dependencies, Injectable } from '@nestjs/common';
import { parseText } from '../../infrastructure/spreadsheets/cells.js';
import { parseDate, parseEndDate } from '../../infrastructure/spreadsheets/dates.js';
import { RowError } from '../../infrastructure/spreadsheets/row-errors.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { parseIdentifier, parseName, requireCells } from '../products/cell-parsers.js';
import { CATALOG_TEXT_LIMITS } from '../products/products.schemas.js';
import {
  rejectLeadingZeroVariants,
  rejectUnknownMaterialNumbers,
} from '../products/staged-identifiers.js';
import * as sql from './spare-part-importer.sql.js';

function parsePeriod(record) {
  const validFrom = parseDate(record, 'validFrom');
  const validTo = parseEndDate(record, 'validTo');
  if (validFrom && validTo && validTo <= validFrom) {
    throw new RowError('validTo', `validTo ${validTo} must be after validFrom ${validFrom}`);
  }
  return { validFrom, validTo };
}

function parsePart(record, identifierLength) {
  requireCells(record, ['partNumber']);
  const partNumber = parseIdentifier(record, 'partNumber', identifierLength);
  const successorNumber = parseIdentifier(record, 'successorPartNumber', identifierLength);
  return {
    partNumber: partNumber.text,
    partKey: partNumber.key,
    name: parseName(record),
    position: parseText(record, 'position', CATALOG_TEXT_LIMITS.position) || null,
    successorPartNumber: successorNumber?.text,
    successorKey: successorNumber?.key,
    ...parsePeriod(record),
  };
}

async function rejectInvalidSuccessors(staging) {
  const column = 'successorPartNumber';
  await staging.rejectRows(column, sql.SELECT_CONFLICTING_SUCCESSORS);

  // Rejecting a row can remove another row's successor, or restore a link that closes a cycle.
  let previousRowCount;
  do {
    previousRowCount = staging.rowCount;
    await staging.rejectRows(column, sql.SELECT_CYCLIC_SUCCESSORS);
    await staging.rejectRows(column, sql.SELECT_UNKNOWN_SUCCESSORS);
  } while (staging.rowCount < previousRowCount);
}

/** Returns the IDs of the parts whose positions or periods have changed. */
async function replaceFits(staging) {
  await staging.executeStatement(sql.CREATE_STAGED_FITS);
  await staging.executeStatement('ANALYZE staged_fits');
  const deletedIds = await staging.queryIds(sql.DELETE_REPLACED_FITS);
  const insertedIds = await staging.queryIds(sql.INSERT_NEW_FITS);
  await staging.updateStatistics('product_spare_parts');
  return [...deletedIds, ...insertedIds];
}

/** An `Importer`, as the imports feature defines it. */
@Injectable()
@Dependencies(CatalogChanges)
export class SparePartImporter {
  requiredFields = ['partNumber', 'name'];
  optionalFields = ['materialNumber', 'position', 'successorPartNumber', 'validFrom', 'validTo'];
  fileFields = ['image', 'explodedDrawing'];
  stagingColumns = {
    partNumber: 'text',
    partKey: 'text COLLATE "C"',
    name: 'text',
    materialNumber: 'text',
    materialKey: 'text COLLATE "C"',
    position: 'text',
    successorPartNumber: 'text',
    successorKey: 'text COLLATE "C"',
    validFrom: 'date',
    validTo: 'date',
    files: 'json',
  };

  constructor(catalogChanges) {
    this.catalogChanges = catalogChanges;
  }

  /** A row can hold only a product's exploded drawing, without a part. */
  parseRecord(record, identifierLength) {
    const hasDrawing = record.files?.some(({ field }) => field === 'explodedDrawing');
    if (hasDrawing) {
      requireCells(record, ['materialNumber']);
    }
    const part = hasDrawing && !record.partNumber ? {} : parsePart(record, identifierLength);
    const materialNumber = parseIdentifier(record, 'materialNumber', identifierLength);
    return {
      materialNumber: materialNumber?.text,
      materialKey: materialNumber?.key,
      files: record.files,
      ...part,
    };
  }

  async mergeRows(staging, importedFiles) {
    const { transaction } = staging;
    await rejectUnknownMaterialNumbers(staging);
    await rejectLeadingZeroVariants(staging, 'partNumber', {
      tableName: 'spare_parts',
      keyColumn: 'part_key',
      numberColumn: 'part_number',
    });
    await rejectInvalidSuccessors(staging);

    const renamedIds = await staging.queryIds(sql.UPDATE_CHANGED_NAMES);
    const createdIds = await staging.queryIds(sql.INSERT_NEW_PARTS);
    await staging.updateStatistics('spare_parts');
    const writtenIds = new Set([
      ...renamedIds,
      ...createdIds,
      ...(await staging.queryIds(sql.UPDATE_CHANGED_SUCCESSORS)),
      ...(await replaceFits(staging)),
      ...(await importedFiles.attachSparePartImages(transaction, sql.SELECT_IMAGES)),
    ]);
    await this.catalogChanges.markSparePartsChanged(transaction, [...writtenIds]);
    const productIds = await importedFiles.attachProductFiles(transaction, sql.SELECT_DRAWINGS);
    await this.catalogChanges.markProductsChanged(transaction, productIds);

    const [{ recordCount }] = await staging.queryRows(sql.COUNT_PARTS);
    return {
      recordCount,
      createdCount: createdIds.length,
      updatedCount: writtenIds.size - createdIds.length,
      drawingProductCount: productIds.length,
    };
  }
}
