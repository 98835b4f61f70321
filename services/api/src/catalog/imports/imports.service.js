import { Dependencies, Injectable } from '@nestjs/common';
import { ValidationError } from '../../infrastructure/common/errors.js';
import { RowErrorList } from '../../infrastructure/spreadsheets/row-errors.js';
import { createRowReaders } from '../../infrastructure/spreadsheets/row-readers.js';
import { StagingTable } from '../../infrastructure/spreadsheets/staging-table.js';
import { normalizeHeader } from '../../infrastructure/spreadsheets/table.js';
import { ImportedFilesService } from '../media/imported-files.service.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { findMappedTable } from './column-mapping.js';
import { ImportMappingsService } from './import-mappings.service.js';
import { ImportRunsService } from './import-runs.service.js';
import { Importers } from './importers.js';
import { RowParser } from './row-parser.js';

function listMissingColumnWarnings(headers, mapping) {
  const headerKeys = new Set(headers.map(normalizeHeader));
  return (mapping?.columns ?? [])
    .filter(({ header, field }) => field && !headerKeys.has(normalizeHeader(header)))
    .map(({ header }) => `The file lacks the mapped column ${header}`);
}

/** Yields each valid row, and adds each invalid one to `rowErrors`. */
async function* parseRows(table, rowParser, { rowErrors, warnings }) {
  let hasMultilineRow = false;
  for await (const row of table.readDataRows()) {
    const parsedRow = rowParser.parseRow(row);
    if (parsedRow.error) {
      rowErrors.addFileError(parsedRow.error);
      continue;
    }
    // This is valid CSV, but a stray quote and a later inch mark have the same effect.
    if (row.lastLineNumber > row.lineNumber && !hasMultilineRow) {
      hasMultilineRow = true;
      warnings.push(
        `Quoted values span several lines, first lines ${row.lineNumber} to ${row.lastLineNumber}, which were read as one row`,
      );
    }
    yield parsedRow;
  }
}

@Injectable()
@Dependencies(
  CatalogChanges,
  ImportedFilesService,
  Importers,
  ImportMappingsService,
  ImportRunsService,
)
export class ImportsService {
  constructor(catalogChanges, importedFilesService, importers, mappingsService, runsService) {
    this.catalogChanges = catalogChanges;
    this.importedFilesService = importedFilesService;
    this.importers = importers;
    this.mappingsService = mappingsService;
    this.runsService = runsService;
  }

  /** `caller` is `{administratorId}` or `{importKeyId}`. */
  async importFile(kind, upload, { dryRun: isDryRun, encoding, mappingId }, caller) {
    const mapping = mappingId && (await this.mappingsService.findMapping(mappingId));
    const run = { kind, fileName: upload.originalname, mappingName: mapping?.name, isDryRun };

    return this.runsService.recordRun({ ...run, ...caller }, () => {
      if (mappingId && mapping?.kind !== kind) {
        throw new ValidationError({ mappingId: `No mapping for ${kind} has the ID ${mappingId}` });
      }
      return this.mergeFile(this.importers.getImporter(kind), upload, {
        isDryRun,
        encoding,
        mapping,
      });
    });
  }

  async mergeFile(importer, upload, { isDryRun, encoding, mapping }) {
    const table = await findMappedTable(
      await createRowReaders(upload, encoding),
      importer,
      mapping,
    );
    const rowParser = new RowParser(importer, table.headers, mapping);
    const rowErrors = new RowErrorList();
    const warnings = listMissingColumnWarnings(table.headers, mapping);

    const { recordCount, ...counts } = await this.catalogChanges.runImport(
      async (transaction) => {
        const staging = new StagingTable(transaction, rowErrors);
        const rows = parseRows(table, rowParser, { rowErrors, warnings });
        await staging.loadRows(importer.stagingColumns, rows);
        return importer.mergeRows(staging, this.importedFilesService);
      },
      { isDryRun },
    );
    return {
      ...counts,
      unchangedCount: recordCount - counts.createdCount - counts.updatedCount,
      errorCount: rowErrors.errorCount,
      errors: rowErrors.firstErrors,
      ignoredColumns: rowParser.listIgnoredHeaders(),
      warnings,
    };
  }
}
