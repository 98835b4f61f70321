import Joi from 'joi';
import { companySchema } from './company.schemas';
import { createCodeSchema, createTextSchema, emailSchema } from './fields';

export const signInSchema = Joi.object({ email: emailSchema });

export const signInCodeSchema = Joi.object({
  code: createCodeSchema(/^\d{6}$/, 'signInCode.invalidCode'),
});

export const registrationSchema = Joi.object({
  mode: Joi.valid('join', 'create'),
  name: createTextSchema(100),
  inviteCode: Joi.when('mode', {
    is: 'join',
    then: createCodeSchema(/^[A-Z0-9]{8}$/, 'register.invalidInviteCode'),
    otherwise: Joi.strip(),
  }),
  company: Joi.when('mode', { is: 'create', then: companySchema, otherwise: Joi.strip() }),
});
