import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  BadRequestError,
  requireFound,
  ValidationError,
} from '../../infrastructure/common/errors.js';
import { FileStorage, Visibility } from '../../infrastructure/files/file-storage.js';
import { encodeImage } from '../../infrastructure/files/image-encoder.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { CatalogFilesRepository } from './catalog-files.repository.js';
import { VIDEO_EXTENSIONS } from './catalog-files.schemas.js';

const PRODUCT_IMAGE_PIXELS = 1600;
const SPARE_PART_IMAGE_PIXELS = 800;

function isSupportedExtension(kind, extension) {
  return kind !== 'video' || VIDEO_EXTENSIONS.includes(extension);
}

/** The app and the phone choose a viewer by a file's extension. */
function getMediaExtension(kind, fileName) {
  const extension = /\.[a-z0-9]{1,10}$/.exec(fileName.trim().toLowerCase())?.[0];
  if (!extension) {
    throw new BadRequestError('INVALID_FILE', `File name ${fileName} has no extension`);
  }
  if (!isSupportedExtension(kind, extension)) {
    throw new BadRequestError(
      'INVALID_FILE',
      `Video ${fileName} must be one of ${VIDEO_EXTENSIONS.join(', ')}`,
    );
  }
  return extension;
}

@Injectable()
@Dependencies(FileStorage, CatalogChanges, CatalogFilesRepository)
export class CatalogFilesService {
  constructor(fileStorage, catalogChanges, catalogFilesRepository) {
    this.fileStorage = fileStorage;
    this.catalogChanges = catalogChanges;
    this.repository = catalogFilesRepository;
  }

  async addMediaAsset(materialKey, { kind, title }, upload) {
    const extension = getMediaExtension(kind, upload.originalname);
    const url = await this.fileStorage.saveUpload(Visibility.PUBLIC, extension, upload);
    const asset = { kind, title, url, sizeBytes: upload.size };
    return this.fileStorage.deleteFilesOnError([url], () =>
      this.catalogChanges.changeProduct(materialKey, (transaction, productId) =>
        this.repository.insertMediaAsset(transaction, productId, asset),
      ),
    );
  }

  updateMediaAsset(materialKey, assetId, changes) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      const asset = requireFound(
        await this.repository.updateMediaAsset(transaction, productId, assetId, changes),
        `assetId ${assetId}`,
      );
      if (!isSupportedExtension(asset.kind, path.extname(asset.url))) {
        throw new ValidationError({
          kind: `A video must be one of ${VIDEO_EXTENSIONS.join(', ')}`,
        });
      }
      return asset;
    });
  }

  deleteMediaAsset(materialKey, assetId) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      const asset = await this.repository.deleteMediaAsset(transaction, productId, assetId);
      const { url } = requireFound(asset, `assetId ${assetId}`);
      await this.fileStorage.enqueueDeletion(transaction, [url]);
    });
  }

  async addProductImage(materialKey, upload) {
    const image = await encodeImage(upload, PRODUCT_IMAGE_PIXELS);
    const url = await this.fileStorage.saveBuffer(Visibility.PUBLIC, '.jpg', image);
    return this.fileStorage.deleteFilesOnError([url], () =>
      this.catalogChanges.changeProduct(materialKey, (transaction, productId) =>
        this.repository.insertProductImage(transaction, productId, url, image.length),
      ),
    );
  }

  deleteProductImage(materialKey, imageId) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      const image = await this.repository.deleteProductImage(transaction, productId, imageId);
      const { url } = requireFound(image, `imageId ${imageId}`);
      await this.fileStorage.enqueueDeletion(transaction, [url]);
    });
  }

  /** `collection` is `images` or `media`, and `ids` are all of its files in their new order. */
  reorderFiles(materialKey, collection, ids) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      const files = await this.repository.listFiles(transaction, collection, productId);
      if (files.length !== ids.length || !files.every((file) => ids.includes(file.id))) {
        throw new ValidationError({
          ids: `Must list each of the product's ${files.length} ${collection} once`,
        });
      }
      await this.repository.updateFileOrder(transaction, collection, productId, ids);
      return { items: await this.repository.listFiles(transaction, collection, productId) };
    });
  }

  async setSparePartImage(partKey, upload) {
    const image = await encodeImage(upload, SPARE_PART_IMAGE_PIXELS);
    const url = await this.fileStorage.saveBuffer(Visibility.PUBLIC, '.jpg', image);
    return this.fileStorage.deleteFilesOnError([url], () =>
      this.replaceSparePartImage(partKey, url, image.length),
    );
  }

  replaceSparePartImage(partKey, url, sizeBytes) {
    return this.catalogChanges.changeCatalog(async (transaction) => {
      const { id, imageUrl: previousUrl } = requireFound(
        await this.repository.findSparePart(transaction, partKey),
        `partNumber ${partKey}`,
      );
      await this.fileStorage.enqueueDeletion(transaction, previousUrl ? [previousUrl] : []);
      await this.catalogChanges.markSparePartsChanged(transaction, [id]);
      return this.repository.updateSparePartImage(transaction, id, url, sizeBytes);
    });
  }
}
