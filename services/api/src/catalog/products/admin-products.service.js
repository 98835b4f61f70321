import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { requireFound, ValidationError } from '../../infrastructure/common/errors.js';
import { requireUnreferenced } from '../../infrastructure/database/constraint-errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { FileStorage } from '../../infrastructure/files/file-storage.js';
import { AdminProductsRepository } from './admin-products.repository.js';
import { CatalogChanges } from './catalog-changes.js';
import { ProductsService } from './products.service.js';

@Injectable()
@Dependencies(
  Clock,
  Database,
  FileStorage,
  CatalogChanges,
  ProductsService,
  AdminProductsRepository,
)
export class AdminProductsService {
  constructor(clock, database, fileStorage, catalogChanges, productsService, repository) {
    this.clock = clock;
    this.database = database;
    this.fileStorage = fileStorage;
    this.catalogChanges = catalogChanges;
    this.productsService = productsService;
    this.repository = repository;
  }

  listProducts(query) {
    return this.repository.listProducts(this.database, query);
  }

  listCategories(query) {
    return this.repository.listCategories(this.database, query);
  }

  async getProduct(materialKey) {
    const productId = await this.productsService.getProductId(this.database, materialKey);
    const product = await this.repository.findProduct(this.database, productId);
    return requireFound(product, `materialNumber ${materialKey}`);
  }

  createProduct(fields, idempotencyKey) {
    return this.catalogChanges.changeCatalogOnce(idempotencyKey, fields, async (transaction) => {
      const currentTime = this.clock.getCurrentTime();
      const product = await this.repository.insertProduct(transaction, fields, currentTime);
      if (!product) {
        throw new ValidationError({ materialNumber: 'A product with this material number exists' });
      }
      return this.repository.findProduct(transaction, product.id);
    });
  }

  updateProduct(materialKey, changes) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      const product = await this.repository.findProduct(transaction, productId);
      const fields = { ...product, ...changes };
      await this.repository.updateProduct(transaction, productId, fields, changes.specs);
      return this.repository.findProduct(transaction, productId);
    });
  }

  /** Also deletes the product's pictures, media and links to spare parts. */
  deleteProduct(materialKey) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      const product = await this.repository.findProduct(transaction, productId);
      await requireUnreferenced(
        this.repository.deleteProduct(transaction, productId),
        `Product ${product.materialNumber}`,
      );
      const urls = [...product.images, ...product.media].map((file) => file.url);
      await this.fileStorage.enqueueDeletion(transaction, urls);
    });
  }
}
