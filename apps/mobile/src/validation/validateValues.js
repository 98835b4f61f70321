import { setIn } from 'formik';
import { i18n } from '../i18n/i18n';

const VALIDATION_OPTIONS = {
  abortEarly: false,
  stripUnknown: { objects: true },
  messages: {
    'any.required': 'validation.required',
    'string.empty': 'validation.required',
    'string.min': 'validation.minLength',
    'string.max': 'validation.maxLength',
  },
};

/** Returns the converted values, and the translated errors in the shape that Formik expects. */
export function validateValues(schema, values) {
  const { value: parsedValues, error } = schema.validate(values, VALIDATION_OPTIONS);
  let errors = {};
  for (const { path, message, context } of error?.details ?? []) {
    errors = setIn(
      errors,
      path.join('.'),
      i18n.t([message, 'validation.invalid'], { limit: context.limit }),
    );
  }
  return { parsedValues, errors };
}
