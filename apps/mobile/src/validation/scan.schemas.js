import Joi from 'joi';
import { normalizeIdentifier } from '../utils/normalizeIdentifier';
import { parseScanCode } from '../utils/parseScanCode';
import { serialSchema } from './fields';

// A material or part number with a separator that no serial has, such as 77.001/A.
const SEGMENTED_NUMBER_PATTERN = /^(?=.{3,60}$)[A-Z0-9]+([/_+][A-Z0-9]+)+$/;

function parseTypedCode(text, helpers) {
  const { code, gtin, hasInvalidCheckDigit } = parseScanCode(text);
  if (gtin || hasInvalidCheckDigit || SEGMENTED_NUMBER_PATTERN.test(normalizeIdentifier(code))) {
    return code;
  }
  const { value, error } = serialSchema.validate(code);
  return error ? helpers.message('validation.serial') : value;
}

/** Takes what is printed on a label. A plain serial has 6 to 20 letters and digits. */
export const codeEntrySchema = Joi.object({ code: Joi.string().custom(parseTypedCode) });
