import { setIn } from 'formik';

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

/** Returns the converted values, and each field's `{messageKey, limit}` at its Formik path. */
export function validateValues(schema, values) {
  const { value: parsedValues, error } = schema.validate(values, VALIDATION_OPTIONS);
  let errors = {};
  for (const { path, message, context } of error?.details ?? []) {
    errors = setIn(errors, path.join('.'), { messageKey: message, limit: context.limit });
  }
  return { parsedValues, errors };
}
