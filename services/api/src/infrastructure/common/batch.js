import { z } from 'zod';
import { findUnstorableText } from './unstorable-text.js';

const MAX_BATCH_SIZE = 100;
const ECHOED_ID_PATTERN = /^[ -~]{1,100}$/;

const invalidItemSchema = z.unknown().transform((item) => ({
  id: typeof item?.id === 'string' && ECHOED_ID_PATTERN.test(item.id) ? item.id : null,
  errorCode: 'VALIDATION_FAILED',
}));

/**
 * The body that an offline queue sends. An item that violates `itemSchema` is parsed to
 * `{id, errorCode}` instead of failing the request, so that it cannot block the queue.
 */
export function createBatchSchema(itemSchema) {
  const validItemSchema = itemSchema.refine((item) => !findUnstorableText(item));
  return z.object({
    items: z.array(z.union([validItemSchema, invalidItemSchema])).max(MAX_BATCH_SIZE),
  });
}
