import { Injectable } from '@nestjs/common';

@Injectable()
export class ProductVersionsRepository {
  listVersions(executor, materialKeys) {
    return executor.queryRows(
      'SELECT material_number, updated_at FROM products WHERE material_key = ANY ($1)',
      [materialKeys],
    );
  }
}
