import Joi from 'joi';
import { createTextSchema } from './fields';

export const companySchema = Joi.object({
  name: createTextSchema(200),
  vatId: createTextSchema(40).allow(''),
  street: createTextSchema(200),
  postcode: createTextSchema(20),
  city: createTextSchema(100),
  country: Joi.string(),
  phone: createTextSchema(40),
});
