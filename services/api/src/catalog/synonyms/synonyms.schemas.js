import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { createTextSchema, dateSchema, idSchema } from '../../infrastructure/common/schemas.js';
import { MAX_PHRASE_LENGTH } from '../search-rules/terms.js';
import { listWords } from '../search-rules/words.js';

const MAX_SYNONYM_LENGTH = 60;
const MAX_GROUP_SIZE = 30;

function validateWords(words, context) {
  for (const text of words) {
    const wordCount = listWords(text).length;
    if (wordCount === 0 || wordCount > MAX_PHRASE_LENGTH) {
      context.addIssue(`"${text}" must have 1 to ${MAX_PHRASE_LENGTH} words`);
    }
  }
}

export const synonymGroupInputSchema = z.object({
  words: z
    .array(createTextSchema(MAX_SYNONYM_LENGTH))
    .min(2)
    .max(MAX_GROUP_SIZE, { abort: true })
    .superRefine(validateWords),
});

export const synonymGroupChangesSchema = synonymGroupInputSchema.partial();

export const synonymGroupListQuerySchema = createAdminListQuerySchema(['words']);

export const synonymGroupSchema = z
  .object({ id: idSchema, words: z.array(z.string()) })
  .meta({ id: 'SynonymGroup' });

export const synonymGroupListSchema = createAdminListSchema(synonymGroupSchema).meta({
  id: 'SynonymGroupList',
});

export const missedSearchListQuerySchema = createAdminListQuerySchema(
  ['searchCount', 'lastSearchedOn', 'query'],
  'DESC',
);

export const missedSearchListSchema = createAdminListSchema(
  z.object({ id: idSchema, query: z.string(), searchCount: z.int(), lastSearchedOn: dateSchema }),
).meta({ id: 'MissedSearchList' });
