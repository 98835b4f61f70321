import { Module } from '@nestjs/common';
import { ImportsModule } from './imports/imports.module.js';
import { MediaModule } from './media/media.module.js';
import { ProductsModule } from './products/products.module.js';
import { SafetyNoticesModule } from './safety-notices/safety-notices.module.js';
import { SearchModule } from './search/search.module.js';
import { SerialsModule } from './serials/serials.module.js';
import { SnapshotModule } from './snapshot/snapshot.module.js';
import { SparePartsModule } from './spare-parts/spare-parts.module.js';

@Module({
  imports: [
    ImportsModule,
    MediaModule,
    ProductsModule,
    SafetyNoticesModule,
    SearchModule,
    SerialsModule,
    SnapshotModule,
    SparePartsModule,
  ],
})
export class CatalogModule {}
