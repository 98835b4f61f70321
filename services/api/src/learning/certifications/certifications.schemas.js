import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { createPageQuerySchema, createPageSchema } from '../../infrastructure/common/pagination.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  languageSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import { MAX_PRODUCT_LINE_NAME_LENGTH } from '../product-lines/product-lines.schemas.js';

const stateSchema = z.enum(['applied', 'approved', 'rejected', 'expired']);

export const applicationInputSchema = z.object({
  productLine: createTextSchema(MAX_PRODUCT_LINE_NAME_LENGTH),
});

export const decisionInputSchema = z
  .object({
    state: stateSchema.extract(['approved', 'rejected']),
    reason: createOptionalTextSchema(1000),
  })
  .refine(({ state, reason }) => state !== 'rejected' || Boolean(reason), {
    path: ['reason'],
    message: 'A rejection needs a reason',
  });

export const certificationPageQuerySchema = createPageQuerySchema(z.string());

export const adminCertificationListQuerySchema = createAdminListQuerySchema([
  'appliedAt',
  'userName',
  'companyName',
  'productLine',
  'state',
  'validUntil',
]).extend({
  state: stateSchema.optional(),
  productLineId: idSchema.optional(),
  userId: idSchema.optional(),
});

export const certificationSchema = z
  .object({
    id: idSchema,
    number: z.int(),
    userId: idSchema,
    productLineId: idSchema,
    productLine: z.string(),
    state: stateSchema,
    reason: z.string().nullable(),
    validUntil: dateSchema.nullable().describe('The last valid day'),
    appliedAt: timestampSchema,
    decidedAt: timestampSchema.nullable(),
    quizResult: z
      .object({ quizId: idSchema, title: z.string(), scorePct: z.int(), at: timestampSchema })
      .nullable(),
    certificateUrl: z.string().nullable().describe('Signed; null unless state is approved'),
  })
  .meta({ id: 'Certification' });

/** Each field of a certification is null until the user has applied. */
const optionalCertificationFields = Object.fromEntries(
  Object.entries(certificationSchema.shape).map(([fieldName, schema]) => [
    fieldName,
    schema.nullable().default(null),
  ]),
);

export const productLineCertificationSchema = z
  .object({
    ...optionalCertificationFields,
    productLineId: idSchema,
    productLine: z.string(),
    description: z.string().nullable(),
    quiz: z
      .object({
        id: idSchema,
        title: z.string(),
        passed: z.boolean(),
        scorePct: z.int().nullable(),
      })
      .nullable()
      .describe('The quiz that the user has passed, or else the one to pass before applying'),
    canApply: z.boolean().describe('Whether the user can apply or renew once quiz is passed'),
    renewableFrom: dateSchema.nullable(),
    renewal: certificationSchema
      .nullable()
      .describe('A pending or rejected application that follows the valid certification'),
  })
  .meta({ id: 'ProductLineCertification' });

export const certificationPageSchema = createPageSchema(productLineCertificationSchema).meta({
  id: 'CertificationPage',
});

export const adminCertificationSchema = certificationSchema
  .extend({
    userName: z.string(),
    userEmail: z.string(),
    userLanguage: languageSchema,
    isUserActive: z.boolean(),
    companyId: idSchema,
    companyName: z.string(),
  })
  .meta({ id: 'AdminCertification' });

export const adminCertificationListSchema = createAdminListSchema(adminCertificationSchema).meta({
  id: 'AdminCertificationList',
});
