import { Dependencies, Injectable } from '@nestjs/common';
import { NotFoundError, ValidationError } from '../../infrastructure/common/errors.js';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import { Database } from '../../infrastructure/database/database.js';
import { ProductsRepository } from './products.repository.js';
import { GTIN_PATTERN } from './products.schemas.js';

function createMatchKeys({ code, gtin, serial }) {
  const serialKey = serial ? normalizeIdentifier(serial) : null;
  const codeKey = code ? normalizeIdentifier(code) : null;
  if (gtin) {
    return { gtin: gtin.padStart(14, '0'), serialKey, codeKey };
  }
  const codeAsGtin = GTIN_PATTERN.test(codeKey) ? codeKey.padStart(14, '0') : null;
  return { gtin: codeAsGtin, serialKey, codeKey: codeKey ?? serialKey };
}

function requireProduct(product, description) {
  if (!product) {
    throw new NotFoundError(`No product found for ${description}`, 'PRODUCT_NOT_FOUND');
  }
  return product;
}

@Injectable()
@Dependencies(Database, ProductsRepository)
export class ProductsService {
  constructor(database, productsRepository) {
    this.database = database;
    this.productsRepository = productsRepository;
  }

  /** Returns JSON text. */
  async lookUpProduct(scannedCode) {
    const row = await this.productsRepository.findLookupBody(
      this.database,
      createMatchKeys(scannedCode),
    );
    return requireProduct(row, 'this code, gtin and serial').body;
  }

  /** Resolves each code as `lookUpProduct` does, to `{productId, serial}` with nulls if unmatched. */
  findMatches(executor, scannedCodes) {
    return this.productsRepository.findMatches(executor, scannedCodes.map(createMatchKeys));
  }

  /** Returns JSON text. */
  async getProduct(materialKey) {
    const row = await this.productsRepository.findProductBody(this.database, materialKey);
    return requireProduct(row, `materialNumber ${materialKey}`).body;
  }

  async getProductId(executor, materialKey) {
    const product = await this.productsRepository.findProductId(executor, materialKey);
    return requireProduct(product, `materialNumber ${materialKey}`).id;
  }

  /** Returns the ID of the product that a request's `materialNumber` field names. */
  async resolveMaterialNumberField(executor, materialNumber) {
    const materialKey = normalizeIdentifier(materialNumber);
    const product = await this.productsRepository.findProductId(executor, materialKey);
    if (!product) {
      throw new ValidationError({ materialNumber: `Unknown material number ${materialNumber}` });
    }
    return product.id;
  }
}
