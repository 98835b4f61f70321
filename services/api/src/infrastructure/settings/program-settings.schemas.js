import { z } from 'zod';
import { createOptionalTextSchema } from '../common/schemas.js';
import { normalizePhoneNumber } from '../contact-details/phone-number.js';

const linkSchema = createOptionalTextSchema(2000).pipe(
  z
    .url({
      protocol: /^https?$/,
      normalize: true,
      error: 'Must be a link that starts with https:// or http://',
    })
    .nullish(),
);

// Installers call from several countries, so the number needs its calling code.
const servicePhoneSchema = createOptionalTextSchema(40).pipe(
  z
    .string()
    .transform((phoneNumber) => normalizePhoneNumber(phoneNumber.replace(/^00/, '+')))
    .refine(Boolean, 'Must be a phone number with its country code, such as +49 30 1234567')
    .nullish(),
);

export const programSettingsInputSchema = z.object({
  servicePhone: servicePhoneSchema,
  appDownloadUrl: linkSchema,
  privacyNoticeUrl: linkSchema,
  termsUrl: linkSchema,
  imprintUrl: linkSchema,
});

export const programSettingsSchema = z
  .object({
    servicePhone: z.string().nullable(),
    appDownloadUrl: z.string().nullable(),
    privacyNoticeUrl: z.string().nullable(),
    termsUrl: z.string().nullable(),
    imprintUrl: z.string().nullable(),
  })
  .meta({ id: 'ProgramSettings' });
