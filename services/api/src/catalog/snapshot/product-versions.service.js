import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../../infrastructure/database/database.js';
import { ProductVersionsRepository } from './product-versions.repository.js';

@Injectable()
@Dependencies(Database, ProductVersionsRepository)
export class ProductVersionsService {
  constructor(database, productVersionsRepository) {
    this.database = database;
    this.productVersionsRepository = productVersionsRepository;
  }

  async listVersions(materialKeys) {
    return {
      items: await this.productVersionsRepository.listVersions(this.database, materialKeys),
    };
  }
}
