import { Dependencies, Injectable } from '@nestjs/common';
import { requireFound } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { AdminSparePartsService } from './admin-spare-parts.service.js';
import { SparePartFitsRepository } from './spare-part-fits.repository.js';

/** A fit says that a spare part fits a product, at a position of its exploded drawing. */
@Injectable()
@Dependencies(Database, CatalogChanges, AdminSparePartsService, SparePartFitsRepository)
export class SparePartFitsService {
  constructor(database, catalogChanges, sparePartsService, repository) {
    this.database = database;
    this.catalogChanges = catalogChanges;
    this.sparePartsService = sparePartsService;
    this.repository = repository;
  }

  listFits(query) {
    return this.repository.listFits(this.database, query);
  }

  setFit(partKey, materialKey, { position }) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      const { sparePartId } = await this.sparePartsService.getSparePart(partKey, transaction);
      return this.repository.upsertFit(transaction, productId, sparePartId, position);
    });
  }

  deleteFit(partKey, materialKey) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      const { sparePartId } = await this.sparePartsService.getSparePart(partKey, transaction);
      const fit = await this.repository.deleteFit(transaction, productId, sparePartId);
      requireFound(fit, `partNumber ${partKey} with materialNumber ${materialKey}`);
    });
  }
}
