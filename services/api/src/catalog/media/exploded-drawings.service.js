import { Dependencies, Injectable } from '@nestjs/common';
import { ValidationError } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { ProductsService } from '../products/products.service.js';
import { ExplodedDrawingsRepository } from './exploded-drawings.repository.js';

function validateReferences({ mediaAssetId, markers }, { drawings, positions }) {
  if (!drawings.some((drawing) => drawing.id === mediaAssetId)) {
    throw new ValidationError({
      mediaAssetId: "Must be one of the product's drawings, as a PNG, JPEG or WebP file",
    });
  }
  const knownPositions = new Set(positions.map(({ position }) => position));
  const index = markers.findIndex(({ position }) => !knownPositions.has(position));
  if (index !== -1) {
    throw new ValidationError({
      [`markers.${index}.position`]: `The product has no spare part at position ${markers[index].position}`,
    });
  }
}

@Injectable()
@Dependencies(Database, CatalogChanges, ProductsService, ExplodedDrawingsRepository)
export class ExplodedDrawingsService {
  constructor(database, catalogChanges, productsService, repository) {
    this.database = database;
    this.catalogChanges = catalogChanges;
    this.productsService = productsService;
    this.repository = repository;
  }

  async getExplodedDrawing(materialKey) {
    const productId = await this.productsService.getProductId(this.database, materialKey);
    return this.loadExplodedDrawing(this.database, productId);
  }

  /** Replaces the markers of one drawing. The product's other drawings keep theirs. */
  setExplodedDrawing(materialKey, fields) {
    return this.catalogChanges.changeProduct(materialKey, async (transaction, productId) => {
      validateReferences(fields, await this.loadExplodedDrawing(transaction, productId));
      await this.repository.updateDrawing(transaction, fields);
      return this.loadExplodedDrawing(transaction, productId);
    });
  }

  async loadExplodedDrawing(executor, productId) {
    const drawings = await this.repository.listDrawingImages(executor, productId);
    const markedDrawing = drawings.find((drawing) => drawing.markers.length > 0);
    return {
      mediaAssetId: markedDrawing?.id ?? null,
      markers: markedDrawing?.markers ?? [],
      drawings,
      positions: await this.repository.listPositions(executor, productId),
    };
  }
}
