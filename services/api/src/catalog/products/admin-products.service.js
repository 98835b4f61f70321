import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { requireFound, ValidationError } from '../../infrastructure/common/errors.js';
import { requireUnreferenced } from '../../infrastructure/database/constraint-errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { AdminProductsRepository } from './admin-products.repository.js';
import { CatalogChanges } from './catalog-changes.js';
import { ProductsService } from './products.service.js';

@Injectable()
@Dependencies(
  Clock,
  Database,
  DomainEvents,
  CatalogChanges,
  ProductsService,
  AdminProductsRepository,
)
export class AdminProductsService {
  constructor(clock, database, domainEvents, catalogChanges, productsService, repository) {
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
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
      await this.catalogChanges.markProductsChanged(transaction, [product.id]);
      return this.repository.findProduct(transaction, product.id);
    });
  }

  updateProduct(materialKey, changes) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      const product = await this.repository.findProduct(transaction, productId);
      const fields = { ...product, specs: undefined, specLabels: undefined, ...changes };
      await this.repository.updateProduct(transaction, productId, fields);
      // The products of a new modelNumber list this one from now on.
      await this.catalogChanges.markProductsChanged(transaction, [productId]);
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
      await this.domainEvents.publishEvent(transaction, DomainEvent.CATALOG_FILES_RELEASED, {
        urls,
      });
    });
  }
}
