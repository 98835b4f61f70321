import { Dependencies, Injectable } from '@nestjs/common';
import {
  ConflictError,
  requireFound,
  ValidationError,
} from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { ProductLinesRepository } from './product-lines.repository.js';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

function throwConstraintError(error) {
  if (error.code === UNIQUE_VIOLATION) {
    throw new ValidationError({ name: 'A product line with this name exists' });
  }
  if (error.code === FOREIGN_KEY_VIOLATION) {
    throw new ConflictError(
      'PRODUCT_LINE_IN_USE',
      'A product line with quizzes or certifications cannot be deleted',
    );
  }
  throw error;
}

@Injectable()
@Dependencies(Database, IdempotencyService, ProductLinesRepository)
export class ProductLinesService {
  constructor(database, idempotencyService, productLinesRepository) {
    this.database = database;
    this.idempotencyService = idempotencyService;
    this.productLinesRepository = productLinesRepository;
  }

  listProductLines(query) {
    return this.productLinesRepository.listProductLines(this.database, query);
  }

  async getProductLine(productLineId) {
    const productLine = await this.productLinesRepository.findProductLine(
      this.database,
      productLineId,
    );
    return requireFound(productLine, `productLineId ${productLineId}`);
  }

  /**
   * Resolves the request field `productLine` to `{id, name}`, ignoring case. The line cannot be
   * deleted until `transaction` ends.
   */
  async getProductLineByName(transaction, name) {
    const productLine = await this.productLinesRepository.findProductLineByName(transaction, name);
    if (!productLine) {
      throw new ValidationError({ productLine: `No product line is named "${name}"` });
    }
    return productLine;
  }

  createProductLine(fields, idempotencyKey) {
    return this.idempotencyService.runIdempotentTransaction(idempotencyKey, fields, (transaction) =>
      this.productLinesRepository
        .insertProductLine(transaction, fields)
        .catch(throwConstraintError),
    );
  }

  async updateProductLine(productLineId, changes) {
    const productLine = await this.productLinesRepository
      .updateProductLine(this.database, productLineId, changes)
      .catch(throwConstraintError);
    return requireFound(productLine, `productLineId ${productLineId}`);
  }

  async deleteProductLine(productLineId) {
    const productLine = await this.productLinesRepository
      .deleteProductLine(this.database, productLineId)
      .catch(throwConstraintError);
    requireFound(productLine, `productLineId ${productLineId}`);
  }
}
