import { Dependencies, Injectable } from '@nestjs/common';
import { parseText } from '../../../infrastructure/spreadsheets/cells.js';
import { CatalogChanges } from '../../products/catalog-changes.js';
import { CATALOG_TEXT_LIMITS } from '../../products/products.schemas.js';
import { parseIdentifier } from '../../products/cell-parsers.js';
import * as sql from './spare-part-importer.sql.js';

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

/** Runs a statement that returns `spare_part_id`, and returns the distinct IDs. */
async function writeParts(staging, statement) {
  const [{ ids }] = await staging.queryRows(
    `WITH written AS (${statement}) SELECT array_agg(DISTINCT spare_part_id) AS ids FROM written`,
  );
  return ids ?? [];
}

@Injectable()
@Dependencies(CatalogChanges)
export class SparePartImporter {
  columnNames = ['partNumber', 'name', 'materialNumber', 'position', 'successorPartNumber'];
  stagingColumns = `part_number text, part_key text COLLATE "C", name text,
    material_number text, material_key text COLLATE "C", position text,
    successor_number text, successor_key text COLLATE "C"`;

  constructor(catalogChanges) {
    this.catalogChanges = catalogChanges;
  }

  parseRecord(record) {
    const partNumber = parseIdentifier(record, 'partNumber');
    const materialNumber = parseIdentifier(record, 'materialNumber');
    const successorNumber = parseIdentifier(record, 'successorPartNumber');
    return [
      partNumber.text,
      partNumber.key,
      parseText(record, 'name', CATALOG_TEXT_LIMITS.name),
      materialNumber?.text,
      materialNumber?.key,
      parseText(record, 'position', CATALOG_TEXT_LIMITS.position),
      successorNumber?.text,
      successorNumber?.key,
    ];
  }

  async mergeRows(staging) {
    await staging.rejectUnknownMaterialNumbers();
    await staging.rejectDuplicates('partNumber', 'part_key, material_key');
    await staging.rejectTruncatedCopies('partNumber', {
      tableName: 'spare_parts',
      keyColumn: 'part_key',
      numberColumn: 'part_number',
    });
    await rejectInvalidSuccessors(staging);

    const renamedIds = await writeParts(staging, sql.UPDATE_CHANGED_NAMES);
    const createdIds = await writeParts(staging, sql.INSERT_NEW_PARTS);
    const supersededIds = await writeParts(staging, sql.UPDATE_CHANGED_SUCCESSORS);
    const refittedIds = await writeParts(staging, sql.UPSERT_CHANGED_FITS);
    const changedIds = [
      ...new Set([...renamedIds, ...createdIds, ...supersededIds, ...refittedIds]),
    ];
    await this.catalogChanges.markSparePartsChanged(staging.transaction, changedIds);

    const [{ recordCount }] = await staging.queryRows(sql.COUNT_PARTS);
    return {
      recordCount,
      createdCount: createdIds.length,
      updatedCount: changedIds.length - createdIds.length,
    };
  }
}
