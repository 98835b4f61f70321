import { Dependencies, Injectable } from '@nestjs/common';
import { ProductImporter } from '../products/product-importer.js';
import { SerialImporter } from '../serials/serial-importer.js';
import { SparePartImporter } from '../spare-parts/spare-part-importer.js';

/**
 * Imports one kind of record. It belongs to the feature that writes the record's table.
 * @typedef {object} Importer
 * @property {string[]} requiredFields A file must have a column for each.
 * @property {string[]} optionalFields
 * @property {string[]} fileFields Each takes URLs and file names from any number of columns.
 * @property {boolean} [hasSpecFields] Whether `spec:<label>` is a field.
 * @property {Record<string, string>} stagingColumns SQL types of the values that are staged.
 * @property {(record: object, identifierLength?: number) => object} parseRecord Returns the values
 *   to store, or throws a `RowError`.
 * @property {(staging: StagingTable, files: ImportedFilesService) => Promise<object>} mergeRows
 *   Returns `{recordCount, createdCount, updatedCount}`.
 */

/** @param {Importer} importer */
export function listFields({ requiredFields, optionalFields, fileFields }) {
  return [...requiredFields, ...optionalFields, ...fileFields];
}

@Injectable()
@Dependencies(ProductImporter, SparePartImporter, SerialImporter)
export class Importers {
  constructor(productImporter, sparePartImporter, serialImporter) {
    this.importersByKind = {
      products: productImporter,
      'spare-parts': sparePartImporter,
      serials: serialImporter,
    };
  }

  /** @returns {Importer} */
  getImporter(kind) {
    return this.importersByKind[kind];
  }
}
