import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  statusSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import {
  countrySchema,
  normalizeCountryFields,
} from '../../infrastructure/contact-details/country-fields.js';

const companyFieldsSchema = z.object({
  name: createTextSchema(200),
  vatId: createOptionalTextSchema(40),
  street: createTextSchema(200),
  postcode: createTextSchema(20),
  city: createTextSchema(100),
  country: countrySchema,
  phone: createTextSchema(40),
});

export const companyInputSchema = companyFieldsSchema.transform(normalizeCountryFields);

export const companyChangesSchema = companyFieldsSchema.partial().meta({ id: 'CompanyChanges' });

export const companySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    vatId: z.string().nullable(),
    street: z.string(),
    postcode: z.string(),
    city: z.string(),
    country: z.string(),
    phone: z.string(),
    formattedPhone: z.string(),
    status: statusSchema,
    points: z.int(),
    isVerified: z.boolean(),
    isSuspended: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Company' });
