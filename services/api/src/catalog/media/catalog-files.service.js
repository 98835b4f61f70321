import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { requireFound, ValidationError } from '../../infrastructure/common/errors.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { ProductsService } from '../products/products.service.js';
import { AdminSparePartsService } from '../spare-parts/admin-spare-parts.service.js';
import { CatalogFileStore } from './catalog-file-store.js';
import { CatalogFilesRepository } from './catalog-files.repository.js';
import { VIDEO_EXTENSIONS } from './file-formats.js';
import { FileReferencesService } from './file-references.service.js';

/** Edits the files of a product or spare part. A `collection` is `images` or `media`. */
@Injectable()
@Dependencies(
  CatalogChanges,
  ProductsService,
  AdminSparePartsService,
  CatalogFileStore,
  FileReferencesService,
  CatalogFilesRepository,
)
export class CatalogFilesService {
  constructor(
    catalogChanges,
    productsService,
    sparePartsService,
    fileStore,
    referencesService,
    repository,
  ) {
    this.catalogChanges = catalogChanges;
    this.productsService = productsService;
    this.sparePartsService = sparePartsService;
    this.fileStore = fileStore;
    this.referencesService = referencesService;
    this.repository = repository;
  }

  addMediaAsset(materialKey, { kind, title, sharedWith }, upload, idempotencyKey) {
    const format = kind === 'video' ? 'video' : 'document';
    return this.addUpload(format, upload, idempotencyKey, async (transaction, file) => {
      const productIds = await this.markProductsChanged(transaction, [materialKey, ...sharedWith]);
      return this.repository.insertMediaAssets(transaction, productIds, { kind, title, ...file });
    });
  }

  addProductImage(materialKey, { sharedWith }, upload, idempotencyKey) {
    return this.addUpload('picture', upload, idempotencyKey, async (transaction, file) => {
      const productIds = await this.markProductsChanged(transaction, [materialKey, ...sharedWith]);
      return this.repository.insertProductImages(transaction, productIds, file);
    });
  }

  updateMediaAsset(materialKey, assetId, changes) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      const asset = requireFound(
        await this.repository.updateMediaAsset(transaction, productId, assetId, changes),
        `assetId ${assetId}`,
      );
      if (asset.kind === 'video' && !VIDEO_EXTENSIONS.includes(path.extname(asset.url))) {
        throw new ValidationError({
          kind: `A video must be one of ${VIDEO_EXTENSIONS.join(', ')}`,
        });
      }
      return asset;
    });
  }

  deleteFile(materialKey, collection, fileId) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      const file = await this.repository.deleteFile(transaction, collection, productId, fileId);
      await this.fileStore.releaseFiles(transaction, [requireFound(file, `fileId ${fileId}`).url]);
    });
  }

  /** `ids` are all files of `collection` in their new order. */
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

  setSparePartImage(partKey, upload) {
    return this.addUpload('picture', upload, null, async (transaction, file) => ({
      ...file,
      ...(await this.replaceSparePartImage(transaction, partKey, file)),
    }));
  }

  deleteSparePartImage(partKey) {
    return this.catalogChanges.changeCatalog((transaction) =>
      this.replaceSparePartImage(transaction, partKey, { url: null, sizeBytes: null }),
    );
  }

  async replaceSparePartImage(transaction, partKey, file) {
    const { sparePartId, partNumber } = await this.sparePartsService.getSparePart(
      partKey,
      transaction,
    );
    await this.sparePartsService.replaceImages(transaction, [{ sparePartId, ...file }]);
    return { partNumber, imageUrl: file.url };
  }

  /** Calls `addFile(transaction, file)`, and gives the file to all that wait for its name. */
  addUpload(format, upload, idempotencyKey, addFile) {
    const payload = [upload.originalname, upload.size];
    return this.fileStore.storeFile(format, upload, (file) =>
      this.catalogChanges.changeCatalogOnce(idempotencyKey, payload, async (transaction) => {
        const result = await addFile(transaction, file);
        const source = upload.originalname;
        await this.referencesService.completeFile(transaction, { source, format }, upload, file);
        return result;
      }),
    );
  }

  /** Returns the IDs of the products. */
  async markProductsChanged(transaction, materialKeys) {
    const productIds = [];
    for (const materialKey of new Set(materialKeys)) {
      productIds.push(await this.productsService.getProductId(transaction, materialKey));
    }
    await this.catalogChanges.markProductsChanged(transaction, productIds);
    return productIds;
  }
}
