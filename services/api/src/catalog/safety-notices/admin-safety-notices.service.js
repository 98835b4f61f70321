import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import {
  ConflictError,
  requireFound,
  ValidationError,
} from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { ProductsService } from '../products/products.service.js';
import { AdminSafetyNoticesRepository } from './admin-safety-notices.repository.js';

function assertOrderedRange({ producedFrom, producedUntil }) {
  if (producedFrom && producedUntil && producedUntil < producedFrom) {
    throw new ValidationError({ producedUntil: 'Must not be before the start of the range' });
  }
}

function assertState({ state }, expectedStates, action) {
  if (!expectedStates.includes(state)) {
    throw new ConflictError('INVALID_NOTICE_STATE', `A ${state} safety notice cannot be ${action}`);
  }
}

/** Every change holds the catalog lock, which also serializes the changes of one notice. */
@Injectable()
@Dependencies(
  Clock,
  Database,
  CatalogChanges,
  DomainEvents,
  ProductsService,
  AdminSafetyNoticesRepository,
)
export class AdminSafetyNoticesService {
  constructor(clock, database, catalogChanges, domainEvents, productsService, repository) {
    this.clock = clock;
    this.database = database;
    this.catalogChanges = catalogChanges;
    this.domainEvents = domainEvents;
    this.productsService = productsService;
    this.repository = repository;
  }

  listNotices(query) {
    return this.repository.listNotices(this.database, query);
  }

  async getNotice(noticeId, executor = this.database) {
    const notice = await this.repository.findNotice(executor, noticeId);
    return requireFound(notice, `noticeId ${noticeId}`);
  }

  async calculateImpact({ materialNumber, ...range }) {
    assertOrderedRange(range);
    const productId = await this.productsService.resolveMaterialNumberField(
      this.database,
      materialNumber,
    );
    return this.repository.calculateImpact(this.database, productId, range);
  }

  createDraft(fields, idempotencyKey) {
    assertOrderedRange(fields);
    return this.catalogChanges.changeCatalogOnce(idempotencyKey, fields, async (transaction) => {
      const { id } = await this.repository.insertNotice(transaction, {
        ...fields,
        productId: await this.productsService.resolveMaterialNumberField(
          transaction,
          fields.materialNumber,
        ),
        createdAt: this.clock.getCurrentTime(),
      });
      return this.getNotice(id, transaction);
    });
  }

  deleteDraft(noticeId) {
    return this.catalogChanges.changeCatalog(async (transaction) => {
      assertState(await this.getNotice(noticeId, transaction), ['draft'], 'deleted');
      await this.repository.deleteNotice(transaction, noticeId);
    });
  }

  updateNotice(noticeId, { materialNumber, announcesCorrection, ...changes }) {
    return this.changeNotice(noticeId, async (transaction, notice) => {
      assertState(notice, ['draft', 'published'], 'changed');
      assertOrderedRange({ ...notice, ...changes });
      const productId =
        materialNumber === undefined
          ? notice.productId
          : await this.productsService.resolveMaterialNumberField(transaction, materialNumber);

      if (notice.state === 'draft') {
        await this.repository.updateNotice(transaction, { ...notice, ...changes, productId });
        return;
      }
      if (productId !== notice.productId) {
        throw new ValidationError({ materialNumber: 'Cannot be changed after publication' });
      }
      // A repeated request changes nothing, and must not announce the correction again.
      if (Object.entries(changes).some(([field, value]) => value !== notice[field])) {
        await this.saveIssuedNotice(transaction, {
          ...notice,
          ...changes,
          correctedAt: this.clock.getCurrentTime(),
          revision: announcesCorrection ? notice.revision + 1 : notice.revision,
        });
      }
    });
  }

  publishNotice(noticeId) {
    return this.changeNotice(noticeId, async (transaction, notice) => {
      assertState(notice, ['draft', 'published'], 'published');
      if (notice.state === 'draft') {
        const publishedAt = this.clock.getCurrentTime();
        await this.saveIssuedNotice(transaction, { ...notice, publishedAt });
      }
    });
  }

  withdrawNotice(noticeId, withdrawalReason) {
    return this.changeNotice(noticeId, async (transaction, notice) => {
      assertState(notice, ['published', 'withdrawn'], 'withdrawn');
      if (notice.state === 'published') {
        await this.saveIssuedNotice(transaction, {
          ...notice,
          withdrawalReason,
          withdrawnAt: this.clock.getCurrentTime(),
          revision: notice.revision + 1,
        });
      }
    });
  }

  /** Calls `applyChange(transaction, notice)`, and returns the changed notice. */
  changeNotice(noticeId, applyChange) {
    return this.catalogChanges.changeCatalog(async (transaction) => {
      await applyChange(transaction, await this.getNotice(noticeId, transaction));
      return this.getNotice(noticeId, transaction);
    });
  }

  /** Stores a change that the app shows, so saved copies refresh and companies are notified. */
  async saveIssuedNotice(transaction, notice) {
    await this.repository.updateNotice(transaction, notice);
    await this.catalogChanges.markProductsChanged(transaction, [notice.productId]);
    await this.domainEvents.publishEvent(transaction, DomainEvent.SAFETY_NOTICE_ISSUED, {
      noticeId: notice.id,
    });
  }
}
