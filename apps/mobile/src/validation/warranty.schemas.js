import Joi from 'joi';
import { GRANT_PERIOD_DAYS, isInstallDateGrantable } from '../utils/installDate';
import { createTextSchema, emailSchema, serialFieldSchema } from './fields';

export const resendSchema = Joi.object({ consumerEmail: emailSchema });

export const warrantySchema = serialFieldSchema.concat(resendSchema).keys({
  consumerName: createTextSchema(120),
  installDate: Joi.string()
    .custom((date, helpers) =>
      isInstallDateGrantable(date)
        ? date
        : helpers.message('warrantyForm.invalidInstallDate', { limit: GRANT_PERIOD_DAYS }),
    )
    .messages({ 'string.empty': 'warrantyForm.missingInstallDate' }),
});

/** Asks for an e-mail address only if the project has none. */
export function createProjectGrantSchema({ consumerEmail }) {
  return consumerEmail ? Joi.object({}) : resendSchema;
}
