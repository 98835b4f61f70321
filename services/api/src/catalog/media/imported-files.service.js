import { copyFile, rm } from 'node:fs/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { ConflictError, requireFound } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { CatalogFileStore } from './catalog-file-store.js';
import { FileDownloadsService } from './file-downloads.service.js';
import { FileReferencesRepository } from './file-references.repository.js';
import { FileReferencesService } from './file-references.service.js';
import { ImportedFilesRepository } from './imported-files.repository.js';

/** An imported file is a URL that a job downloads, or a file name that waits for an upload. */
@Injectable()
@Dependencies(
  Clock,
  Database,
  CatalogChanges,
  CatalogFileStore,
  FileDownloadsService,
  FileReferencesService,
  FileReferencesRepository,
  ImportedFilesRepository,
)
export class ImportedFilesService {
  constructor(
    clock,
    database,
    catalogChanges,
    fileStore,
    downloadsService,
    referencesService,
    referencesRepository,
    repository,
  ) {
    this.clock = clock;
    this.database = database;
    this.catalogChanges = catalogChanges;
    this.fileStore = fileStore;
    this.downloadsService = downloadsService;
    this.referencesService = referencesService;
    this.referencesRepository = referencesRepository;
    this.repository = repository;
  }

  /**
   * Adds files to products, and removes none. `transaction` holds the catalog lock.
   * @param {string} selectSql Selects `product_id`, `field`, `source`, `title` and `sort_index`.
   * @returns {Promise<number[]>} The IDs of the products that got a file, or now wait for one.
   */
  async attachProductFiles(transaction, selectSql) {
    await this.registerFiles(transaction, selectSql);
    const ids = await this.referencesRepository.insertProductReferences(transaction, selectSql);
    await this.referencesService.resolveReferences(transaction);
    return ids;
  }

  /** As `attachProductFiles`, but replaces pictures: `spare_part_id`, `source` and `sort_index`. */
  async attachSparePartImages(transaction, selectSql) {
    const imageSql = `SELECT *, 'image' AS field FROM (${selectSql}) AS images`;
    await this.registerFiles(transaction, imageSql);
    const ids = await this.referencesRepository.upsertSparePartReferences(transaction, imageSql);
    await this.repository.deleteUnusedFiles(transaction, []);
    await this.referencesService.resolveReferences(transaction);
    return ids;
  }

  async registerFiles(transaction, selectSql) {
    const currentTime = this.clock.getCurrentTime();
    const files = await this.referencesRepository.upsertFiles(transaction, selectSql, currentTime);
    await this.downloadsService.enqueueDownloads(transaction, files);
  }

  listFiles(query) {
    return this.repository.listFiles(this.database, query);
  }

  countFiles() {
    return this.repository.countFilesByState(this.database);
  }

  /** Stores `upload` for the products and spare parts that wait for its name. */
  async uploadAwaitedFile(upload) {
    const namedFiles = await this.repository.listFilesByName(this.database, [upload.originalname]);
    const [firstFile, ...otherFiles] = namedFiles.filter(({ state }) => state !== 'done');
    if (!firstFile) {
      throw new ConflictError(
        'FILE_NOT_AWAITED',
        namedFiles.length > 0
          ? `${upload.originalname} has been uploaded already`
          : `No import waits for ${upload.originalname}`,
      );
    }
    // One name can have several formats, and storing a file moves it.
    for (const file of otherFiles) {
      const copy = { ...upload, path: `${upload.path}-copy` };
      await copyFile(upload.path, copy.path);
      await this.storeUpload(file, copy).finally(() => rm(copy.path, { force: true }));
    }
    await this.storeUpload(firstFile, upload);
  }

  storeUpload(file, upload) {
    return this.fileStore.storeFile(file.format, upload, (storedFile) =>
      this.referencesService.commitFile(file, upload, storedFile),
    );
  }

  /** Stops waiting for a file. A later import that names it adds it again. */
  discardFile(fileId) {
    return this.catalogChanges.changeCatalog(async (transaction) => {
      const file = await this.repository.findFile(transaction, fileId);
      if (requireFound(file, `fileId ${fileId}`).state === 'done') {
        throw new ConflictError('FILE_NOT_AWAITED', 'The file has been stored in the meantime');
      }
      await this.repository.deleteFile(transaction, fileId);
    });
  }
}
