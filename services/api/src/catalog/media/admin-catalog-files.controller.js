import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Param,
  Patch,
  Post,
  Put,
} from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileUpload, RequiredFile } from '../../infrastructure/files/file-upload.js';
import { MAX_IMAGE_MEGABYTES } from '../../infrastructure/files/image-encoder.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import { MaterialKey, PartKey } from '../products/catalog-params.js';
import { PRODUCT_SUBJECT } from '../products/products.audit.js';
import { mediaAssetSchema, productImageSchema } from '../products/products.schemas.js';
import { SPARE_PART_SUBJECT } from '../spare-parts/spare-parts.audit.js';
import {
  imageInputSchema,
  mediaAssetListSchema,
  mediaChangesSchema,
  mediaInputSchema,
  orderInputSchema,
  productImageListSchema,
  sparePartImageSchema,
} from './catalog-files.schemas.js';
import { CatalogFilesService } from './catalog-files.service.js';
import { MAX_MEDIA_MEGABYTES } from './file-formats.js';

const IMAGE_UPLOAD = { fieldName: 'file', maxMegabytes: MAX_IMAGE_MEGABYTES };

@Controller('admin')
@Dependencies(CatalogFilesService)
export class AdminCatalogFilesController {
  constructor(catalogFilesService) {
    this.catalogFilesService = catalogFilesService;
  }

  @Post('products/:materialNumber/media')
  @RequireStaffRole('editor')
  @Audit('addMediaAsset', PRODUCT_SUBJECT)
  @FileUpload({ fieldName: 'file', maxMegabytes: MAX_MEDIA_MEGABYTES })
  @ResponseSchema(201, mediaAssetSchema)
  @Bind(MaterialKey(), Body({ schema: mediaInputSchema }), RequiredFile(), IdempotencyKey())
  addMediaAsset(materialKey, fields, upload, idempotencyKey) {
    return this.catalogFilesService.addMediaAsset(materialKey, fields, upload, idempotencyKey);
  }

  @Patch('products/:materialNumber/media/:id')
  @RequireStaffRole('editor')
  @Audit('updateMediaAsset', PRODUCT_SUBJECT)
  @ResponseSchema(200, mediaAssetSchema)
  @Bind(MaterialKey(), Param('id', { schema: idSchema }), Body({ schema: mediaChangesSchema }))
  updateMediaAsset(materialKey, assetId, changes) {
    return this.catalogFilesService.updateMediaAsset(materialKey, assetId, changes);
  }

  @Put('products/:materialNumber/media/order')
  @RequireStaffRole('editor')
  @Audit('reorderMediaAssets', PRODUCT_SUBJECT)
  @ResponseSchema(200, mediaAssetListSchema)
  @Bind(MaterialKey(), Body({ schema: orderInputSchema }))
  reorderMediaAssets(materialKey, { ids }) {
    return this.catalogFilesService.reorderFiles(materialKey, 'media', ids);
  }

  @Delete('products/:materialNumber/media/:id')
  @RequireStaffRole('editor')
  @Audit('deleteMediaAsset', PRODUCT_SUBJECT)
  @EmptyResponse()
  @Bind(MaterialKey(), Param('id', { schema: idSchema }))
  deleteMediaAsset(materialKey, assetId) {
    return this.catalogFilesService.deleteFile(materialKey, 'media', assetId);
  }

  @Post('products/:materialNumber/images')
  @RequireStaffRole('editor')
  @Audit('addProductImage', PRODUCT_SUBJECT)
  @FileUpload(IMAGE_UPLOAD)
  @ResponseSchema(201, productImageSchema)
  @Bind(MaterialKey(), Body({ schema: imageInputSchema }), RequiredFile(), IdempotencyKey())
  addProductImage(materialKey, fields, upload, idempotencyKey) {
    return this.catalogFilesService.addProductImage(materialKey, fields, upload, idempotencyKey);
  }

  @Put('products/:materialNumber/images/order')
  @RequireStaffRole('editor')
  @Audit('reorderProductImages', PRODUCT_SUBJECT)
  @ResponseSchema(200, productImageListSchema)
  @Bind(MaterialKey(), Body({ schema: orderInputSchema }))
  reorderProductImages(materialKey, { ids }) {
    return this.catalogFilesService.reorderFiles(materialKey, 'images', ids);
  }

  @Delete('products/:materialNumber/images/:id')
  @RequireStaffRole('editor')
  @Audit('deleteProductImage', PRODUCT_SUBJECT)
  @EmptyResponse()
  @Bind(MaterialKey(), Param('id', { schema: idSchema }))
  deleteProductImage(materialKey, imageId) {
    return this.catalogFilesService.deleteFile(materialKey, 'images', imageId);
  }

  @Put('spare-parts/:partNumber/image')
  @RequireStaffRole('editor')
  @Audit('setSparePartImage', SPARE_PART_SUBJECT)
  @FileUpload(IMAGE_UPLOAD)
  @ResponseSchema(200, sparePartImageSchema)
  @Bind(PartKey(), RequiredFile())
  setSparePartImage(partKey, upload) {
    return this.catalogFilesService.setSparePartImage(partKey, upload);
  }

  @Delete('spare-parts/:partNumber/image')
  @RequireStaffRole('editor')
  @Audit('deleteSparePartImage', SPARE_PART_SUBJECT)
  @ResponseSchema(200, sparePartImageSchema)
  @Bind(PartKey())
  deleteSparePartImage(partKey) {
    return this.catalogFilesService.deleteSparePartImage(partKey);
  }
}
