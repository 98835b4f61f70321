import { Bind, Body, Controller, Delete, Dependencies, Param, Post, Put } from '@nestjs/common';
import { RequireAdministrator } from '../access/access-policy.js';
import { idSchema } from '../common/schemas.js';
import { FileUpload, RequiredFile } from '../files/file-upload.js';
import { MAX_IMAGE_MEGABYTES } from '../files/image-encoder.js';
import { EmptyResponse, ResponseSchema } from '../http/route-decorators.js';
import { identifierKeySchema, mediaAssetSchema } from '../products/products.schemas.js';
import {
  mediaInputSchema,
  productImageSchema,
  sparePartImageSchema,
} from './catalog-files.schemas.js';
import { CatalogFilesService } from './catalog-files.service.js';

const MAX_MEDIA_MEGABYTES = 1024;
const IMAGE_UPLOAD = { fieldName: 'file', maxMegabytes: MAX_IMAGE_MEGABYTES };

function MaterialKey() {
  return Param('materialNumber', { schema: identifierKeySchema });
}

@Controller('admin')
@Dependencies(CatalogFilesService)
export class AdminCatalogFilesController {
  constructor(catalogFilesService) {
    this.catalogFilesService = catalogFilesService;
  }

  @Post('products/:materialNumber/media')
  @RequireAdministrator()
  @FileUpload({ fieldName: 'file', maxMegabytes: MAX_MEDIA_MEGABYTES })
  @ResponseSchema(201, mediaAssetSchema)
  @Bind(MaterialKey(), Body({ schema: mediaInputSchema }), RequiredFile())
  addMediaAsset(materialKey, fields, upload) {
    return this.catalogFilesService.addMediaAsset(materialKey, fields, upload);
  }

  @Delete('products/:materialNumber/media/:id')
  @RequireAdministrator()
  @EmptyResponse()
  @Bind(MaterialKey(), Param('id', { schema: idSchema }))
  deleteMediaAsset(materialKey, assetId) {
    return this.catalogFilesService.deleteMediaAsset(materialKey, assetId);
  }

  @Post('products/:materialNumber/images')
  @RequireAdministrator()
  @FileUpload(IMAGE_UPLOAD)
  @ResponseSchema(201, productImageSchema)
  @Bind(MaterialKey(), RequiredFile())
  addProductImage(materialKey, upload) {
    return this.catalogFilesService.addProductImage(materialKey, upload);
  }

  @Delete('products/:materialNumber/images/:id')
  @RequireAdministrator()
  @EmptyResponse()
  @Bind(MaterialKey(), Param('id', { schema: idSchema }))
  deleteProductImage(materialKey, imageId) {
    return this.catalogFilesService.deleteProductImage(materialKey, imageId);
  }

  @Put('spare-parts/:partNumber/image')
  @RequireAdministrator()
  @FileUpload(IMAGE_UPLOAD)
  @ResponseSchema(200, sparePartImageSchema)
  @Bind(Param('partNumber', { schema: identifierKeySchema }), RequiredFile())
  setSparePartImage(partKey, upload) {
    return this.catalogFilesService.setSparePartImage(partKey, upload);
  }
}
