import { Dependencies, Injectable } from '@nestjs/common';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { requireFound, ValidationError } from '../../infrastructure/common/errors.js';
import { requireUnreferenced } from '../../infrastructure/database/constraint-errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { AdminSparePartsRepository } from './admin-spare-parts.repository.js';

@Injectable()
@Dependencies(Database, DomainEvents, CatalogChanges, AdminSparePartsRepository)
export class AdminSparePartsService {
  constructor(database, domainEvents, catalogChanges, repository) {
    this.database = database;
    this.domainEvents = domainEvents;
    this.catalogChanges = catalogChanges;
    this.repository = repository;
  }

  listSpareParts(query) {
    return this.repository.listSpareParts(this.database, query);
  }

  async getSparePart(partKey, executor = this.database) {
    const part = await this.repository.findSparePart(executor, partKey);
    return requireFound(part, `partNumber ${partKey}`);
  }

  createSparePart(fields, idempotencyKey) {
    return this.catalogChanges.changeCatalogOnce(idempotencyKey, fields, async (transaction) => {
      const successorId = await this.resolveSuccessorId(transaction, fields.successorPartNumber);
      if (!(await this.repository.insertSparePart(transaction, fields, successorId))) {
        throw new ValidationError({ partNumber: 'A spare part with this part number exists' });
      }
      return this.getSparePart(fields.partNumber.key, transaction);
    });
  }

  updateSparePart(partKey, { name, successorPartNumber }) {
    return this.catalogChanges.changeCatalog(async (transaction) => {
      const part = await this.getSparePart(partKey, transaction);
      const { sparePartId } = part;
      const successorId =
        successorPartNumber === undefined
          ? part.successorId
          : await this.resolveSuccessorId(transaction, successorPartNumber, part);
      await this.repository.updateSparePart(
        transaction,
        sparePartId,
        name ?? part.name,
        successorId,
      );
      await this.catalogChanges.markSparePartsChanged(transaction, [sparePartId]);
      return this.getSparePart(partKey, transaction);
    });
  }

  /** Also deletes the part's picture and its links to products. */
  deleteSparePart(partKey) {
    return this.catalogChanges.changeCatalog(async (transaction) => {
      const { sparePartId, partNumber, imageUrl } = await this.getSparePart(partKey, transaction);
      await this.catalogChanges.markSparePartsChanged(transaction, [sparePartId]);
      await requireUnreferenced(
        this.repository.deleteSparePart(transaction, sparePartId),
        `Spare part ${partNumber}`,
      );
      await this.releaseFiles(transaction, imageUrl ? [imageUrl] : []);
    });
  }

  /** Each image is `{sparePartId, url, sizeBytes}`. `transaction` holds the catalog lock. */
  async replaceImages(transaction, images) {
    const previousUrls = await this.repository.updateImages(transaction, images);
    await this.catalogChanges.markSparePartsChanged(
      transaction,
      images.map((image) => image.sparePartId),
    );
    if (previousUrls.length > 0) {
      await this.releaseFiles(transaction, previousUrls);
    }
  }

  releaseFiles(transaction, urls) {
    return this.domainEvents.publishEvent(transaction, DomainEvent.CATALOG_FILES_RELEASED, {
      urls,
    });
  }

  /** `part` is absent for a new part. The catalog lock keeps two changes from forming a cycle. */
  async resolveSuccessorId(transaction, successorPartNumber, part) {
    if (!successorPartNumber) {
      return null;
    }
    const { text, key } = successorPartNumber;
    const successor = await this.repository.findSparePart(transaction, key);
    if (!successor) {
      throw new ValidationError({ successorPartNumber: `Unknown part number ${text}` });
    }
    const chainIds = await this.repository.listSuccessorChainIds(
      transaction,
      successor.sparePartId,
    );
    if (chainIds.includes(part?.sparePartId)) {
      throw new ValidationError({
        successorPartNumber: `Successor ${text} leads back to ${part.partNumber}, which makes a cycle`,
      });
    }
    return successor.sparePartId;
  }
}
