import Joi from 'joi';
import { serialSchema } from './fields';

export const serialEntrySchema = Joi.object({ serial: serialSchema });
