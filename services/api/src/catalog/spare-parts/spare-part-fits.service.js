import { isDeepStrictEqual } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { requireFound, ValidationError } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { AdminSparePartsService } from './admin-spare-parts.service.js';
import { SparePartFitsRepository } from './spare-part-fits.repository.js';
import { hasValidPeriod, PERIOD_MESSAGE } from './spare-part-fits.schemas.js';

/** An empty `position` keeps the stored one, and so does an absent date. */
function applyChanges(storedPlacements, { position, ...period }) {
  const placements = (storedPlacements.length > 0 ? storedPlacements : [{}]).map((stored) => ({
    ...stored,
    ...period,
    position: position ?? stored.position,
  }));
  if (!placements.every(hasValidPeriod)) {
    throw new ValidationError({ validTo: PERIOD_MESSAGE });
  }
  return placements;
}

/** A placement without position and period is needed only as the fit's sole row. */
function omitEmptyPlacements(placements) {
  const filledPlacements = placements.filter((placement) => Object.values(placement).some(Boolean));
  return filledPlacements.length > 0 ? filledPlacements : [{}];
}

/** A fit links a spare part to a product. Each of its placements has a position and a period. */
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

  setFit(partKey, materialKey, { placements, ...changes }) {
    return this.changePlacements(
      partKey,
      materialKey,
      (storedPlacements) => placements ?? applyChanges(storedPlacements, changes),
    );
  }

  addPlacement(partKey, materialKey, placement) {
    return this.changePlacements(partKey, materialKey, (storedPlacements) => [
      ...storedPlacements,
      placement,
    ]);
  }

  /** Stores the result of `getPlacements(storedPlacements)`, and returns the fit. */
  changePlacements(partKey, materialKey, getPlacements) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      const { sparePartId } = await this.sparePartsService.getSparePart(partKey, transaction);
      const storedFit = await this.repository.findFit(transaction, materialKey, partKey);
      const placements = omitEmptyPlacements(getPlacements(storedFit?.placements ?? []));
      await this.repository.replacePlacements(transaction, productId, sparePartId, placements);
      const fit = await this.repository.findFit(transaction, materialKey, partKey);
      return { ...fit, isChanged: !isDeepStrictEqual(fit, storedFit) };
    });
  }

  deleteFit(partKey, materialKey) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      const { sparePartId } = await this.sparePartsService.getSparePart(partKey, transaction);
      const rowCount = await this.repository.deleteFit(transaction, productId, sparePartId);
      requireFound(rowCount, `partNumber ${partKey} with materialNumber ${materialKey}`);
    });
  }
}
