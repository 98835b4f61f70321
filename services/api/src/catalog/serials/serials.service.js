import { Dependencies, Injectable } from '@nestjs/common';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { requireFound, ValidationError } from '../../infrastructure/common/errors.js';
import { requireUnreferenced } from '../../infrastructure/database/constraint-errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { ProductsService } from '../products/products.service.js';
import { SerialsRepository } from './serials.repository.js';

/** A product's details hold no serials, so these changes leave its `updatedAt` alone. */
@Injectable()
@Dependencies(Database, DomainEvents, CatalogChanges, ProductsService, SerialsRepository)
export class SerialsService {
  constructor(database, domainEvents, catalogChanges, productsService, serialsRepository) {
    this.database = database;
    this.domainEvents = domainEvents;
    this.catalogChanges = catalogChanges;
    this.productsService = productsService;
    this.serialsRepository = serialsRepository;
  }

  listSerials(query) {
    return this.serialsRepository.listSerials(this.database, query);
  }

  async getSerial(serial, executor = this.database) {
    const record = await this.serialsRepository.findSerial(executor, serial);
    return requireFound(record, `serial ${serial}`);
  }

  createSerial(fields, idempotencyKey) {
    return this.catalogChanges.changeCatalogOnce(idempotencyKey, fields, async (transaction) => {
      const productId = await this.productsService.resolveMaterialNumberField(
        transaction,
        fields.materialNumber.text,
      );
      if (!(await this.serialsRepository.insertSerial(transaction, { ...fields, productId }))) {
        throw new ValidationError({ serial: `Serial ${fields.serial} exists` });
      }
      return this.getSerial(fields.serial, transaction);
    });
  }

  updateSerial(serial, { materialNumber, ...changes }) {
    return this.catalogChanges.changeCatalog(async (transaction) => {
      const record = await this.getSerial(serial, transaction);
      const productId = materialNumber
        ? await this.productsService.resolveMaterialNumberField(transaction, materialNumber.text)
        : record.productId;
      await this.serialsRepository.updateSerial(transaction, { ...record, ...changes, productId });
      await this.domainEvents.publishEvent(transaction, DomainEvent.SERIALS_UPDATED);
      return this.getSerial(serial, transaction);
    });
  }

  deleteSerial(serial) {
    return this.catalogChanges.changeCatalog(async (transaction) => {
      const record = await requireUnreferenced(
        this.serialsRepository.deleteSerial(transaction, serial),
        `Serial ${serial}`,
      );
      requireFound(record, `serial ${serial}`);
    });
  }
}
