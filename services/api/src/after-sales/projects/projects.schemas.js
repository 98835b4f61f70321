import { z } from 'zod';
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
  dateSchema,
  emailInputSchema,
  idSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import { warrantyInputSchema, warrantySchema } from '../warranties/warranties.schemas.js';
import { consumerSchema, projectRecordSchema } from './installation-records.schemas.js';

const MAX_GRANT_COUNT = 100;

const projectFieldsSchema = warrantyInputSchema.pick({ consumerName: true }).extend({
  consumerEmail: createOptionalTextSchema(254).pipe(emailInputSchema.nullish()),
  address: createOptionalTextSchema(300),
  note: createOptionalTextSchema(1000),
});

export const projectInputSchema = projectFieldsSchema.extend({
  id: idSchema,
  customerRequestId: idSchema
    .nullish()
    .describe(
      'The accepted request whose contact an owner has copied. If the company no longer has it, the project is created without the consumer',
    ),
});

export const projectChangesSchema = projectFieldsSchema.partial();

export const projectGrantSchema = z.object({
  recordIds: z.array(idSchema).min(1).max(MAX_GRANT_COUNT),
  consumerEmail: emailInputSchema.optional().describe("Replaces the project's e-mail address"),
});

export const projectPageQuerySchema = timelinePageQuerySchema.extend({
  q: createOptionalTextSchema(100).describe(
    'Each word must match the consumer, the address, the note, a product or a serial',
  ),
  filter: z.enum(['all', 'extendable']).default('all'),
});

export const adminProjectListQuerySchema = createAdminListQuerySchema(
  ['updatedAt', 'consumerName', 'companyName'],
  'DESC',
);

const projectRowSchema = consumerSchema.extend({
  id: idSchema,
  companyId: idSchema,
  userId: idSchema.nullable().describe('The author; null once erased'),
  userName: z.string().nullable(),
  customerRequestId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema.describe('The latest change to the project or one of its records'),
});

export const projectSchema = projectRowSchema
  .extend({ records: z.array(projectRecordSchema) })
  .meta({ id: 'Project' });

export const projectPageSchema = createPageSchema(projectSchema).meta({ id: 'ProjectPage' });

export const projectGrantResultSchema = z
  .object({ items: z.array(warrantySchema) })
  .meta({ id: 'ProjectWarrantyExtensions' });

export const lapsingProjectSchema = z
  .object({
    projectId: idSchema,
    consumerName: z.string(),
    recordCount: z.int(),
    lastGrantDate: dateSchema.describe('The earliest deadline among the records'),
  })
  .meta({ id: 'LapsingProject' });

export const adminProjectSchema = projectRowSchema
  .extend({ companyName: z.string(), recordCount: z.int() })
  .meta({ id: 'AdminProject' });

export const adminProjectListSchema = createAdminListSchema(adminProjectSchema).meta({
  id: 'AdminProjectList',
});
