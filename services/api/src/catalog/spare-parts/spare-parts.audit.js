import { identifierKeySchema } from '../products/products.schemas.js';

export const SPARE_PART_SUBJECT = {
  resource: 'spare-parts',
  tableName: 'spare_parts',
  nameSql: "part_number || ' ' || name",
  key: { parameterName: 'partNumber', columnName: 'part_key', schema: identifierKeySchema },
};
