import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { ProductsRepository } from './products.repository.js';
import { ProductsService } from './products.service.js';

/** Runs every write to the catalog, and advances the `updatedAt` by which phones refresh. */
@Injectable()
@Dependencies(Clock, DomainEvents, IdempotencyService, ProductsRepository, ProductsService)
export class CatalogChanges {
  constructor(clock, domainEvents, idempotencyService, productsRepository, productsService) {
    this.clock = clock;
    this.domainEvents = domainEvents;
    this.idempotencyService = idempotencyService;
    this.productsRepository = productsRepository;
    this.productsService = productsService;
  }

  /** Runs one change at a time: an import locks many rows, in no fixed order. */
  changeCatalog(applyChange) {
    return this.changeCatalogOnce(null, null, applyChange);
  }

  /** As `changeCatalog`, with the arguments of `IdempotencyService.runIdempotentTransaction`. */
  changeCatalogOnce(idempotencyKey, payload, applyChange) {
    return this.idempotencyService.runIdempotentTransaction(
      idempotencyKey,
      payload,
      async (transaction) => {
        await transaction.acquireAdvisoryLock('catalog');
        const result = await applyChange(transaction);
        await this.domainEvents.publishEvent(transaction, DomainEvent.CATALOG_CHANGED);
        return result;
      },
    );
  }

  /** Calls `applyChange(transaction, productId)`. */
  changeProduct(materialKey, applyChange) {
    return this.changeCatalog(async (transaction) => {
      const productId = await this.productsService.getProductId(transaction, materialKey);
      await this.markProductsChanged(transaction, [productId]);
      return applyChange(transaction, productId);
    });
  }

  markProductsChanged(transaction, productIds) {
    return this.productsRepository.setUpdatedAt(
      transaction,
      productIds,
      this.clock.getCurrentTime(),
    );
  }

  async markSparePartsChanged(transaction, sparePartIds) {
    await this.markProductsChanged(
      transaction,
      await this.productsRepository.listProductIdsShowingParts(transaction, sparePartIds),
    );
  }
}
