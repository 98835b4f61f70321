import Joi from 'joi';
import { GRANT_PERIOD_DAYS, isInstallDateGrantable } from '../utils/installDate';
import { createTextSchema, emailSchema, serialSchema } from './fields';

/** The length rule applies to typing only, so a `serial` that equals `scannedSerial` is exempt. */
export const warrantySerialSchema = Joi.object({
  serial: Joi.string().when('.', { not: Joi.ref('scannedSerial'), then: serialSchema }),
});

export const resendSchema = Joi.object({ consumerEmail: emailSchema });

export const warrantySchema = warrantySerialSchema.concat(resendSchema).keys({
  consumerName: createTextSchema(120),
  installDate: Joi.string()
    .custom((date, helpers) =>
      isInstallDateGrantable(date)
        ? date
        : helpers.message('warrantyForm.invalidInstallDate', { limit: GRANT_PERIOD_DAYS }),
    )
    .messages({ 'string.empty': 'warrantyForm.missingInstallDate' }),
});
