import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { requireFound } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { FileStorage, Visibility } from '../../infrastructure/files/file-storage.js';
import { shrinkStoredImage } from '../../infrastructure/files/image-encoder.js';
import { CatalogFilesRepository } from './catalog-files.repository.js';

const THUMBNAIL_PIXELS = 320;

/** Returns the URL under which `FileStorage` holds the thumbnail of the picture at `imageUrl`. */
export function getThumbnailStorageUrl(imageUrl) {
  return imageUrl.replace(/(\.\w+)?$/, '-thumbnail.jpg');
}

/** Creates the thumbnail of a product's or spare part's picture on its first request. */
@Injectable()
@Dependencies(Database, FileStorage, CatalogFilesRepository)
export class ThumbnailsService {
  constructor(database, fileStorage, catalogFilesRepository) {
    this.database = database;
    this.fileStorage = fileStorage;
    this.repository = catalogFilesRepository;
  }

  /** Returns the result of `path.parse` for the thumbnail of the public file `fileName`. */
  async getThumbnailPath(fileName) {
    const imageUrl = `/${Visibility.PUBLIC}/${fileName}`;
    const thumbnailPath = this.fileStorage.getFilePath(getThumbnailStorageUrl(imageUrl));
    if (!existsSync(thumbnailPath)) {
      requireFound(await this.repository.findImage(this.database, imageUrl), `picture ${fileName}`);
      const image = { path: this.fileStorage.getFilePath(imageUrl), originalname: fileName };
      const thumbnail = await shrinkStoredImage(image, THUMBNAIL_PIXELS);
      // The rename is atomic, so a concurrent request never reads a partial file.
      const temporaryUrl = await this.fileStorage.saveBuffer(Visibility.PUBLIC, '.jpg', thumbnail);
      await rename(this.fileStorage.getFilePath(temporaryUrl), thumbnailPath);
    }
    return path.parse(thumbnailPath);
  }
}
