import { z } from 'zod';

function isSupportedEncoding(encoding) {
  try {
    return Boolean(new TextDecoder(encoding));
  } catch {
    return false;
  }
}

export const importQuerySchema = z.object({
  dryRun: z.stringbool().default(false),
  encoding: z
    .string()
    .refine(isSupportedEncoding, 'Must name a text encoding, such as utf-8 or windows-1252')
    .default('utf-8'),
});

export const importResultSchema = z
  .object({
    isDryRun: z.boolean(),
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    errorCount: z.int(),
    errors: z.array(
      z.object({ lineNumber: z.int(), column: z.string().nullable(), message: z.string() }),
    ),
    ignoredColumns: z.array(z.string()),
  })
  .meta({ id: 'ImportResult' });
