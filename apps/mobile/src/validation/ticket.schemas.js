import Joi from 'joi';
import { createTextSchema } from './fields';

export const TICKET_TOPICS = [
  'product',
  'sparePart',
  'installation',
  'warranty',
  'program',
  'other',
];
/** The codes that a ticket can carry from the screen that it was opened from. */
export const TICKET_REFERENCE_NAMES = ['serial', 'partNumber', 'scannedCode'];
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 3;

const MIN_FIRST_MESSAGE_LENGTH = 10;
const MAX_SCANNED_CODE_LENGTH = 1000;

const photoPathsSchema = Joi.array().items(Joi.string()).max(MAX_PHOTO_COUNT);

export const ticketSchema = Joi.object({
  topic: Joi.string().messages({ 'string.empty': 'tickets.topicRequired' }),
  text: createTextSchema(MAX_MESSAGE_LENGTH, MIN_FIRST_MESSAGE_LENGTH),
  product: Joi.object().allow(null),
  serial: Joi.string().allow(null),
  partNumber: Joi.string().allow(null),
  scannedCode: Joi.string().max(MAX_SCANNED_CODE_LENGTH).truncate().allow(null),
  photoPaths: photoPathsSchema,
});

export const replySchema = Joi.object({
  text: createTextSchema(MAX_MESSAGE_LENGTH).allow(''),
  photoPaths: photoPathsSchema,
});
