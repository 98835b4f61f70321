import { Dependencies, Injectable } from '@nestjs/common';
import { requireFound } from '../../infrastructure/common/errors.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { Database } from '../../infrastructure/database/database.js';
import { SparePartsRepository } from './spare-parts.repository.js';
import { MAX_LISTED_PRODUCTS } from './spare-parts.sql.js';

@Injectable()
@Dependencies(Database, SparePartsRepository)
export class SparePartsService {
  constructor(database, sparePartsRepository) {
    this.database = database;
    this.sparePartsRepository = sparePartsRepository;
  }

  async getSparePartDetails(partKey) {
    const part = await this.getSparePart(partKey);
    const [fitsMaterialNumbers, fitsProducts] = await Promise.all([
      this.sparePartsRepository.listMaterialNumbers(this.database, part.id),
      this.sparePartsRepository.listFittingProducts(this.database, part.id, MAX_LISTED_PRODUCTS),
    ]);
    return {
      ...part,
      fitsMaterialNumbers,
      fitsProducts,
      fitsProductCount: fitsMaterialNumbers.length,
    };
  }

  async listFittingProducts(partKey, { cursor, limit }) {
    const part = await this.getSparePart(partKey);
    const rows = await this.sparePartsRepository.listFittingProducts(
      this.database,
      part.id,
      limit + 1,
      cursor?.materialKey,
    );
    return createPage(rows, limit, ({ materialKey }) => ({ materialKey }));
  }

  async getSparePart(partKey) {
    const part = await this.sparePartsRepository.findSparePart(this.database, partKey);
    return requireFound(part, `partNumber ${partKey}`);
  }
}
