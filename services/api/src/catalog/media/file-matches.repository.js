import { Injectable } from '@nestjs/common';

@Injectable()
export class FileMatchesRepository {
  /** `keys` hold only letters and digits, since file names vary or forbid the punctuation. */
  listProductsByKeys(executor, keys) {
    return executor.queryRowsUnprepared(
      `SELECT translate(material_key, '/_+,', '') AS key, material_number, name, series, finish
       FROM products
       WHERE material_key = ANY($1)
         OR (material_key ~ '[/_+,]' AND translate(material_key, '/_+,', '') = ANY($1))
       ORDER BY material_key`,
      [keys],
    );
  }
}
