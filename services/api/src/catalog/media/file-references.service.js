import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { AdminSparePartsService } from '../spare-parts/admin-spare-parts.service.js';
import { splitFileName, suggestTitle } from './file-descriptions.js';
import { FileReferencesRepository } from './file-references.repository.js';
import { ImportedFilesRepository } from './imported-files.repository.js';

/** Gives an imported file, `{source, format}`, to the products and spare parts that wait for it. */
@Injectable()
@Dependencies(
  Clock,
  CatalogChanges,
  AdminSparePartsService,
  ImportedFilesRepository,
  FileReferencesRepository,
)
export class FileReferencesService {
  constructor(clock, catalogChanges, sparePartsService, filesRepository, repository) {
    this.clock = clock;
    this.catalogChanges = catalogChanges;
    this.sparePartsService = sparePartsService;
    this.filesRepository = filesRepository;
    this.repository = repository;
  }

  /** Runs `completeFile` as a catalog change of its own. */
  commitFile(importedFile, upload, storedFile) {
    return this.catalogChanges.changeCatalog((transaction) =>
      this.completeFile(transaction, importedFile, upload, storedFile),
    );
  }

  /** Returns null if `importedFile` is unknown, or has its content already. */
  async completeFile(transaction, importedFile, upload, storedFile) {
    const title = suggestTitle(splitFileName(upload.originalname).baseName, []);
    const file = await this.filesRepository.updateContent(transaction, importedFile, {
      ...storedFile,
      title,
      updatedAt: this.clock.getCurrentTime(),
    });
    if (file) {
      await this.resolveReferences(transaction, file.id);
    }
    return file;
  }

  /** Resolves the references to `fileId`, or to all stored files without it. */
  async resolveReferences(transaction, fileId) {
    const { productIds, sparePartImages } = await this.repository.resolveReferences(
      transaction,
      fileId,
    );
    await this.catalogChanges.markProductsChanged(transaction, productIds);
    if (sparePartImages.length > 0) {
      await this.sparePartsService.replaceImages(transaction, sparePartImages);
    }
  }
}
