import { Param } from '@nestjs/common';
import { identifierKeySchema } from './products.schemas.js';

export function MaterialKey() {
  return Param('materialNumber', { schema: identifierKeySchema });
}

export function PartKey() {
  return Param('partNumber', { schema: identifierKeySchema });
}

export function SerialKey() {
  return Param('serial', { schema: identifierKeySchema });
}
