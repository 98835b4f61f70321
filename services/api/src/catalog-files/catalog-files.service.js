import { Dependencies, Injectable } from '@nestjs/common';
import { BadRequestError, requireFound } from '../common/errors.js';
import { FileStorage, Visibility } from '../files/file-storage.js';
import { encodeImage } from '../files/image-encoder.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { CatalogFilesRepository } from './catalog-files.repository.js';

const PRODUCT_IMAGE_PIXELS = 1600;
const SPARE_PART_IMAGE_PIXELS = 800;
const VIDEO_EXTENSIONS = ['.mp4', '.m4v', '.mov', '.webm'];

/** The app and the phone choose a viewer by a file's extension. */
function getMediaExtension(kind, fileName) {
  const extension = /\.[a-z0-9]{1,10}$/.exec(fileName.trim().toLowerCase())?.[0];
  if (!extension) {
    throw new BadRequestError('INVALID_FILE', `File name ${fileName} has no extension`);
  }
  if (kind === 'video' && !VIDEO_EXTENSIONS.includes(extension)) {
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
