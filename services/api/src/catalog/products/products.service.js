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

/** Installed apps of version 1.0 read `explodedDrawing`. */
function addMarkedDrawing(product) {
  const markedDrawing = product.explodedDrawings.find(({ markers }) => markers.length > 0);
  return { ...product, explodedDrawing: markedDrawing ?? null };
}

@Injectable()
@Dependencies(Database, ProductsRepository)
export class ProductsService {
  constructor(database, productsRepository) {
    this.database = database;
    this.productsRepository = productsRepository;
  }

  async lookUpProduct(scannedCode) {
    const match = await this.productsRepository.findMatchWithDetails(
      this.database,
      createMatchKeys(scannedCode),
    );
    const { serial, materialNumber, productionDate, alternativeProducts } = requireProduct(
      match,
      'this code, gtin and serial',
    );
    return {
      product: addMarkedDrawing(match),
      serialRecord: serial ? { serial, materialNumber, productionDate } : null,
      alternativeProducts,
    };
  }

  /** Resolves each code as `lookUpProduct` does, to `{productId, serial}` with nulls if unmatched. */
  findMatches(executor, scannedCodes) {
    return this.productsRepository.findMatches(executor, scannedCodes.map(createMatchKeys));
  }

  async getProduct(materialKey) {
    const product = await this.productsRepository.findProduct(this.database, materialKey);
    return addMarkedDrawing(requireProduct(product, `materialNumber ${materialKey}`));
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
