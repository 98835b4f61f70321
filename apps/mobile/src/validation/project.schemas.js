import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import Joi from 'joi';
import { createTextSchema, emailSchema, serialFieldSchema } from './fields';

export const MAX_NOTE_LENGTH = 1000;

export const projectSchema = Joi.object({
  consumerName: createTextSchema(120),
  consumerEmail: emailSchema.allow(''),
  address: createTextSchema(300).allow(''),
  note: createTextSchema(MAX_NOTE_LENGTH).allow(''),
});

/** For a record whose product is known only through its serial. */
export const serialRecordSchema = serialFieldSchema.keys({
  installDate: Joi.string().custom((date, helpers) =>
    isFuture(parseISO(date)) ? helpers.message('installationRecordForm.futureInstallDate') : date,
  ),
});

export const recordSchema = serialRecordSchema.fork('serial', (schema) => schema.allow(''));
