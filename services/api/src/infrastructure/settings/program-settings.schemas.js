import { z } from 'zod';
import { cleanPastedText } from '../common/pasted-text.js';
import { createOptionalTextSchema, emailInputSchema } from '../common/schemas.js';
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
    .transform((phoneNumber) =>
      normalizePhoneNumber(cleanPastedText(phoneNumber).replace(/^00/, '+')),
    )
    .refine(Boolean, 'Must be a phone number with its country code, such as +49 30 1234567')
    .nullish(),
);

export const programSettingsInputSchema = z.object({
  servicePhone: servicePhoneSchema,
  appDownloadUrl: linkSchema,
  privacyNoticeUrl: linkSchema,
  termsUrl: linkSchema,
  imprintUrl: linkSchema,
  serviceEmail: createOptionalTextSchema(254).pipe(emailInputSchema.nullish()),
  guarantorAddress: createOptionalTextSchema(300),
  warrantyTerms: createOptionalTextSchema(5000),
});

export const programSettingsSchema = z
  .object({
    manufacturerName: z.string(),
    servicePhone: z.string().nullable(),
    appDownloadUrl: z.string().nullable(),
    privacyNoticeUrl: z.string().nullable(),
    termsUrl: z.string().nullable(),
    imprintUrl: z.string().nullable(),
  })
  .meta({ id: 'ProgramSettings' });

export const adminProgramSettingsSchema = programSettingsSchema
  .extend({
    serviceEmail: z.string().nullable(),
    guarantorAddress: z.string().nullable(),
    warrantyTerms: z.string().nullable(),
  })
  .meta({ id: 'AdminProgramSettings' });
