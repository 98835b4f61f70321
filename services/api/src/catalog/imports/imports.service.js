import { Dependencies, Injectable } from '@nestjs/common';
import { CatalogChanges } from '../products/catalog-changes.js';
import { createRowReaders } from '../../infrastructure/spreadsheets/row-readers.js';
import { findTable } from '../../infrastructure/spreadsheets/table.js';
import { RowError, RowErrorList } from '../../infrastructure/spreadsheets/row-errors.js';
import { StagingTable } from '../../infrastructure/spreadsheets/staging-table.js';

/**
 * @typedef {object} Importer
 * @property {string[]} columnNames The file's columns, of which the first two are required.
 * @property {boolean} [hasSpecColumns] Whether `spec:<label>` columns are read.
 * @property {string} stagingColumns SQL definitions of the values that `parseRecord` returns.
 * @property {(record: object) => any[]} parseRecord Throws a `RowError` for an invalid record.
 * @property {(staging: StagingTable) => Promise<object>} mergeRows Returns the counts.
 */

/** Yields the staging values of each valid row, and adds each invalid one to `rowErrors`. */
async function* parseRows(table, importer, rowErrors) {
  for await (const row of table.readDataRows()) {
    let values;
    try {
      values = importer.parseRecord(table.createRecord(row));
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      rowErrors.addFileError({
        lineNumber: row.lineNumber,
        column: error.column,
        message: error.message,
      });
      continue;
    }
    yield [row.lineNumber, ...values];
  }
}

@Injectable()
@Dependencies(CatalogChanges)
export class ImportsService {
  constructor(catalogChanges) {
    this.catalogChanges = catalogChanges;
  }

  /** @param {Importer} importer */
  async importFile(importer, upload, { dryRun, encoding }) {
    const table = await findTable(await createRowReaders(upload, encoding), importer);
    const rowErrors = new RowErrorList();

    return this.catalogChanges.changeCatalog(async (transaction) => {
      await transaction.sendQuery('SAVEPOINT before_import');
      const staging = new StagingTable(transaction, rowErrors);
      await staging.loadRows(importer.stagingColumns, parseRows(table, importer, rowErrors));
      const { recordCount, createdCount, updatedCount } = await importer.mergeRows(staging);
      if (dryRun) {
        await transaction.sendQuery('ROLLBACK TO SAVEPOINT before_import');
      }
      return {
        isDryRun: dryRun,
        createdCount,
        updatedCount,
        unchangedCount: recordCount - createdCount - updatedCount,
        errorCount: rowErrors.errorCount,
        errors: rowErrors.firstErrors,
        ignoredColumns: table.ignoredColumns,
      };
    });
  }
}
