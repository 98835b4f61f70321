import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { ConflictError } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { ProductsRepository } from './products.repository.js';
import { ProductsService } from './products.service.js';

// An import holds this lock exclusively, and every other change shares it.
const IMPORT_LOCK_NAME = 'catalog-import';

/** Does not wait for the lock, since waiting changes would occupy every database connection. */
async function assertNoImportIsRunning(transaction) {
  const { isAcquired } = await transaction.queryRow(
    'SELECT pg_try_advisory_xact_lock_shared(hashtextextended($1, 0)) AS is_acquired',
    [IMPORT_LOCK_NAME],
  );
  if (!isAcquired) {
    throw new ConflictError(
      'IMPORT_RUNNING',
      'An import is running. Try again when it has finished.',
    );
  }
}

/** Runs every write to the catalog, and advances the `updatedAt` by which phones refresh. */
@Injectable()
@Dependencies(
  Clock,
  Database,
  DomainEvents,
  IdempotencyService,
  ProductsRepository,
  ProductsService,
)
export class CatalogChanges {
  lastImport = Promise.resolve();

  constructor(
    clock,
    database,
    domainEvents,
    idempotencyService,
    productsRepository,
    productsService,
  ) {
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
    this.idempotencyService = idempotencyService;
    this.productsRepository = productsRepository;
    this.productsService = productsService;
  }

  /** Runs one change at a time, and refuses it during an import. */
  changeCatalog(applyChange) {
    return this.changeCatalogOnce(null, null, applyChange);
  }

  /** As `changeCatalog`, with the arguments of `IdempotencyService.runIdempotentTransaction`. */
  changeCatalogOnce(idempotencyKey, payload, applyChange) {
    return this.idempotencyService.runIdempotentTransaction(
      idempotencyKey,
      payload,
      async (transaction) => {
        await assertNoImportIsRunning(transaction);
        await transaction.acquireAdvisoryLock('catalog');
        const result = await applyChange(transaction);
        await this.domainEvents.publishEvent(transaction, DomainEvent.CATALOG_CHANGED);
        return result;
      },
    );
  }

  /** Runs one import at a time. The others of this process wait without a database connection. */
  runImport(applyImport, { isDryRun }) {
    const runTransaction = () =>
      this.database.runInTransaction(async (transaction) => {
        await transaction.allowLongStatements();
        await transaction.acquireAdvisoryLock(IMPORT_LOCK_NAME);
        await transaction.acquireAdvisoryLock('catalog');
        await transaction.sendQuery('SAVEPOINT before_import');
        const result = await applyImport(transaction);
        if (isDryRun) {
          await transaction.sendQuery('ROLLBACK TO SAVEPOINT before_import');
        } else {
          await this.domainEvents.publishEvent(transaction, DomainEvent.CATALOG_CHANGED);
        }
        return result;
      });
    this.lastImport = this.lastImport.then(runTransaction, runTransaction);
    return this.lastImport;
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
