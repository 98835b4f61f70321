import { z } from 'zod';
import { companySchema } from '../../accounts/companies/companies.schemas.js';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import {
  createPageSchema,
  timelinePageQuerySchema,
} from '../../infrastructure/common/pagination.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  emailInputSchema,
  idSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import {
  countrySchema,
  normalizeCountryFields,
} from '../../infrastructure/contact-details/country-fields.js';
import { normalizePhoneNumber } from '../../infrastructure/contact-details/phone-number.js';

const sourceSchema = z.enum(['website', 'backOffice']);
const requestStateSchema = z.enum([
  'open',
  'offered',
  'accepted',
  'declined',
  'expired',
  'withdrawn',
]);
const offerStateSchema = z.enum([
  'offered',
  'accepted',
  'declined',
  'expired',
  'taken',
  'withdrawn',
  'ineligible',
  'revoked',
]);

const contactFieldsSchema = z.object({
  name: createTextSchema(200),
  email: emailInputSchema,
  phone: createOptionalTextSchema(40),
  street: createOptionalTextSchema(200),
});

const requestFieldsSchema = z.object({
  country: countrySchema,
  postcode: createTextSchema(20),
  description: createTextSchema(2000),
  consumerContact: contactFieldsSchema,
});

function normalizeRequestFields(fields, context) {
  const { name, email, phone = null, street = null } = fields.consumerContact;
  const normalizedPhone = phone && normalizePhoneNumber(phone, fields.country);
  if (phone && !normalizedPhone) {
    context.addIssue({
      code: 'custom',
      path: ['consumerContact', 'phone'],
      message: `Invalid phone for country ${fields.country}`,
    });
  }
  return {
    ...normalizeCountryFields(fields, context),
    consumerContact: { name, email, phone: normalizedPhone, street },
  };
}

export const requestInputSchema = requestFieldsSchema.transform(normalizeRequestFields);

export const requestChangesSchema = requestFieldsSchema
  .extend({ consumerContact: contactFieldsSchema.partial() })
  .partial();

export const offerPageQuerySchema = timelinePageQuerySchema.extend({
  state: offerStateSchema.extract(['offered', 'accepted']).optional(),
});

export const adminRequestListQuerySchema = createAdminListQuerySchema(
  ['state', 'createdAt', 'postcode', 'consumerContact.name', 'assignedCompanyName'],
  'DESC',
).extend({
  state: requestStateSchema.optional(),
  source: sourceSchema.optional(),
  assignedCompanyId: idSchema.optional(),
});

const contactSchema = z.object({
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  street: z.string().nullable(),
});

const requestSchema = z.object({
  id: idSchema,
  country: z.string(),
  postcode: z.string(),
  description: z.string(),
  state: requestStateSchema,
  createdAt: timestampSchema,
});

export const websiteRequestSchema = requestSchema.meta({ id: 'WebsiteCustomerRequest' });

/** A request as one company sees it. The nullable fields are set only for the accepting company. */
export const offerSchema = requestSchema
  .extend({
    state: offerStateSchema,
    offeredAt: timestampSchema,
    expiresAt: timestampSchema,
    acceptedAt: timestampSchema.nullable(),
    assignedCompanyId: idSchema.nullable(),
    consumerContact: contactSchema.nullable(),
    formattedPhone: z.string().nullable(),
  })
  .meta({ id: 'CustomerRequest' });

export const offerPageSchema = createPageSchema(offerSchema).meta({ id: 'CustomerRequestPage' });

const adminRequestSummarySchema = requestSchema.extend({
  source: sourceSchema,
  consumerContact: contactSchema,
  offerCount: z.int(),
  assignedCompanyId: idSchema.nullable(),
  assignedCompanyName: z.string().nullable(),
  acceptedAt: timestampSchema.nullable(),
  withdrawnAt: timestampSchema.nullable(),
  reopenedAt: timestampSchema.nullable(),
});

const adminOfferSchema = z.object({
  companyId: idSchema,
  companyName: z.string(),
  isCompanyClosed: z.boolean(),
  state: offerStateSchema,
  offeredAt: timestampSchema,
  expiresAt: timestampSchema,
  answeredAt: timestampSchema.nullable(),
});

const pendingCompanySchema = companySchema.pick({
  id: true,
  name: true,
  vatId: true,
  street: true,
  postcode: true,
  city: true,
  country: true,
});

export const adminRequestSchema = adminRequestSummarySchema
  .extend({
    redactedDescription: z.string(),
    formattedPhone: z.string().nullable(),
    offers: z.array(adminOfferSchema),
    pendingCompanies: z
      .array(pendingCompanySchema)
      .describe('Nearby Gold companies that get an offer once they are verified'),
  })
  .meta({ id: 'AdminCustomerRequest' });

export const adminRequestListSchema = createAdminListSchema(adminRequestSummarySchema).meta({
  id: 'AdminCustomerRequestList',
});
