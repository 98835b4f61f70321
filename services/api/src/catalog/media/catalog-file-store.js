import { Dependencies, Injectable } from '@nestjs/common';
import sharp from 'sharp';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { FileStorage, Visibility } from '../../infrastructure/files/file-storage.js';
import { encodeImage } from '../../infrastructure/files/image-encoder.js';
import { CatalogFilesRepository } from './catalog-files.repository.js';
import {
  assertNotWebPage,
  assertSizeLimit,
  getMediaExtension,
  IMAGE_EXTENSIONS,
  InvalidFileError,
} from './file-formats.js';
import { ImportedFilesRepository } from './imported-files.repository.js';
import { getThumbnailStorageUrl } from './thumbnails.service.js';

const MAX_PICTURE_PIXELS = 1600;
// A phone decodes a zoomed drawing at its full size, which takes 4 bytes per pixel.
const MAX_DRAWING_PIXELS = 4096;
const TRIAL_DECODING_PIXELS = 64;

/** Checks and stores uploads and downloads alike, and deletes a file after its last use. */
@Injectable()
@Dependencies(DomainEvents, FileStorage, CatalogFilesRepository, ImportedFilesRepository)
export class CatalogFileStore {
  constructor(domainEvents, fileStorage, catalogFilesRepository, importedFilesRepository) {
    this.domainEvents = domainEvents;
    this.fileStorage = fileStorage;
    this.catalogFilesRepository = catalogFilesRepository;
    this.importedFilesRepository = importedFilesRepository;
  }

  onModuleInit() {
    this.domainEvents.subscribeToEvent(
      DomainEvent.CATALOG_FILES_RELEASED,
      (transaction, { urls }) => this.releaseFiles(transaction, urls),
    );
  }

  /**
   * Stores `upload`, and returns the result of `useFile({url, sizeBytes})`. That result has the
   * `url` that is in use afterwards. If it is another one, as for a repeated request, the new file
   * is deleted.
   */
  async storeFile(format, upload, useFile) {
    const storedFile = await this.saveCheckedFile(format, upload);
    const urls = [storedFile.url];
    const result = await this.fileStorage.deleteFilesOnError(urls, () => useFile(storedFile));
    if (result?.url !== storedFile.url) {
      await this.fileStorage.deleteFiles(urls);
    }
    return result;
  }

  async saveCheckedFile(format, upload) {
    if (upload.size === 0) {
      throw new InvalidFileError(`File ${upload.originalname} is empty`);
    }
    assertSizeLimit(format, upload.size);
    await assertNotWebPage(upload);
    if (format === 'picture') {
      return this.saveAsJpeg(upload, MAX_PICTURE_PIXELS);
    }

    const extension = getMediaExtension(format, upload.originalname);
    if (IMAGE_EXTENSIONS.includes(extension)) {
      await encodeImage(upload, TRIAL_DECODING_PIXELS);
      const { width, height } = await sharp(upload.path).metadata();
      if (Math.max(width, height) > MAX_DRAWING_PIXELS) {
        return this.saveAsJpeg(upload, MAX_DRAWING_PIXELS);
      }
    }
    const url = await this.fileStorage.saveUpload(Visibility.PUBLIC, extension, upload);
    return { url, sizeBytes: upload.size };
  }

  async saveAsJpeg(upload, maxEdgePixels) {
    const image = await encodeImage(upload, maxEdgePixels);
    const url = await this.fileStorage.saveBuffer(Visibility.PUBLIC, '.jpg', image);
    return { url, sizeBytes: image.length };
  }

  /** Deletes those of `urls` that nothing uses any more. `transaction` holds the catalog lock. */
  async releaseFiles(transaction, urls) {
    const unusedUrls = await this.catalogFilesRepository.filterUnusedUrls(transaction, urls);
    await this.importedFilesRepository.deleteUnusedFiles(transaction, unusedUrls);
    await this.fileStorage.enqueueDeletion(transaction, [
      ...unusedUrls,
      ...unusedUrls.map(getThumbnailStorageUrl),
    ]);
  }
}
