import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import Joi from 'joi';
import { createTextSchema, emailSchema, serialFieldSchema } from './fields';

export const installationRecordSchema = serialFieldSchema.keys({
  installDate: Joi.string().custom((date, helpers) =>
    isFuture(parseISO(date)) ? helpers.message('installationRecordForm.futureInstallDate') : date,
  ),
  consumerName: createTextSchema(120),
  consumerEmail: emailSchema.allow(''),
  note: createTextSchema(1000).allow(''),
});
