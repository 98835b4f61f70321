import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_CELL_LENGTH } from '../../infrastructure/spreadsheets/limits.js';
import { createRowReaders } from '../../infrastructure/spreadsheets/row-readers.js';
import { findTable, normalizeHeader } from '../../infrastructure/spreadsheets/table.js';
import {
  findNamedField,
  getSpecLabel,
  listMissingFields,
  validateColumns,
} from './column-mapping.js';
import { suggestColumns } from './field-suggestions.js';
import { ImportMappingsService } from './import-mappings.service.js';
import { Importers } from './importers.js';
import { RowParser } from './row-parser.js';

const MAX_SAMPLE_ROW_COUNT = 5000;
const MAX_SAMPLE_LENGTH = 2_000_000;

/** The preview's request repeats the cell, and can hold neither U+0000 nor megabytes. */
function abridgeCell(cell) {
  return cell
    .slice(0, MAX_CELL_LENGTH + 1)
    .replaceAll('\0', ' ')
    .toWellFormed();
}

async function readSampleRows(table) {
  const rows = [];
  let sampleLength = 0;
  for await (const row of table.readDataRows()) {
    if (rows.length === MAX_SAMPLE_ROW_COUNT || sampleLength > MAX_SAMPLE_LENGTH) {
      return { rows, hasMoreRows: true };
    }
    rows.push({ ...row, cells: row.cells.map(abridgeCell) });
    sampleLength += row.cells.join().length;
  }
  return { rows, hasMoreRows: false };
}

/** Of the `mappings` whose imported columns are all among `headers`, returns the closest or null. */
function findMatchingMapping(mappings, headers) {
  const headerKeys = new Set(headers.map(normalizeHeader));
  const countMatches = ({ columns }) =>
    columns.filter(({ header }) => headerKeys.has(normalizeHeader(header))).length;
  const [mapping = null] = mappings
    .filter(({ columns }) =>
      columns.every(({ header, field }) => !field || headerKeys.has(normalizeHeader(header))),
    )
    .sort((first, second) => countMatches(second) - countMatches(first));
  return mapping;
}

function listFieldValues({ specs = [], files = [], ...values }, field) {
  return [
    values[field],
    specs.find(({ label }) => label === getSpecLabel(field))?.value,
    ...files.filter((file) => file.field === field).map(({ source }) => source),
  ].filter(Boolean);
}

/** What the import page shows before an import. Nothing is stored. */
@Injectable()
@Dependencies(Importers, ImportMappingsService)
export class ImportPreviewsService {
  constructor(importers, mappingsService) {
    this.importers = importers;
    this.mappingsService = mappingsService;
  }

  async readSample(upload, { kind, encoding }) {
    const rowReaders = await createRowReaders(upload, encoding);
    if (!kind) {
      const table = await findTable(rowReaders, () => false);
      const columns = table.headers.map((header) => ({ header, field: null }));
      return { columns, mapping: null, needsMapping: true, ...(await readSampleRows(table)) };
    }

    const importer = this.importers.getImporter(kind);
    const mappings = await this.mappingsService.listMappingsOfKind(kind);

    function describeHeaders(headers) {
      const mapping = findMatchingMapping(mappings, headers);
      const columns = suggestColumns(importer, headers, mapping?.columns);
      return { mapping, columns, isComplete: listMissingFields(importer, columns).length === 0 };
    }

    const table = await findTable(rowReaders, (headers) => describeHeaders(headers).isComplete);
    const { mapping, columns, isComplete } = describeHeaders(table.headers);
    const needsMapping =
      !isComplete ||
      columns.some(({ header, field }) => field !== findNamedField(importer, header));
    return { columns, mapping, needsMapping, ...(await readSampleRows(table)) };
  }

  /** Parses sample rows exactly as an import does. */
  previewRows({ kind, headers, rows, ...mapping }) {
    const importer = this.importers.getImporter(kind);
    validateColumns(importer, mapping.columns);
    const rowParser = new RowParser(importer, headers, mapping);
    return {
      rows: rows.map((row) => {
        const { lineNumber, values = {}, error = null } = rowParser.parseRow(row);
        const entries = rowParser.columns.map(({ field }) => [
          field,
          listFieldValues(values, field),
        ]);
        return { lineNumber, values: Object.fromEntries(entries), error };
      }),
    };
  }
}
