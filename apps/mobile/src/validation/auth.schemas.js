import Joi from 'joi';
import { companySchema } from './company.schemas';
import { createCodeSchema, emailSchema } from './fields';
import { userNameSchema } from './profile.schemas';

export const signInSchema = Joi.object({ email: emailSchema });

export const signInCodeSchema = Joi.object({
  code: createCodeSchema(/^\d{6}$/, 'signInCode.invalidCode'),
});

export const registrationSchema = Joi.object({
  mode: Joi.valid('join', 'create'),
  name: userNameSchema,
  inviteCode: Joi.when('mode', {
    is: 'join',
    then: createCodeSchema(/^[A-Z0-9]{8}$/, 'register.invalidInviteCode'),
    otherwise: Joi.strip(),
  }),
  company: Joi.when('mode', { is: 'create', then: companySchema, otherwise: Joi.strip() }),
  hasAcceptedTerms: Joi.boolean(),
});
