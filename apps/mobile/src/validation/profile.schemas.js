import Joi from 'joi';
import { createTextSchema } from './fields';

export const userNameSchema = createTextSchema(100);

export const profileSchema = Joi.object({ name: userNameSchema });
