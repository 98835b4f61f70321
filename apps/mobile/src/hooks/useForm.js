import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { validateValues } from '../validation/validateValues';

/**
 * Formik with a Joi `schema`. `onSubmit` receives the converted values. Its error becomes
 * `submitError`, and the server's `fieldErrors` mark the fields of the same name.
 */
export function useForm({ initialValues, schema, onSubmit, onSuccess }) {
  const [submitError, setSubmitError] = useState(null);
  const isRequestPending = useRef(false);

  async function submitValues(values, { setFieldError }) {
    setSubmitError(null);
    try {
      const result = await onSubmit(validateValues(schema, values).parsedValues);
      onSuccess?.(result);
    } catch (error) {
      setSubmitError(error);
      for (const fieldName of Object.keys(error.details?.fieldErrors ?? {})) {
        const messageKey = `validation.rejected.${fieldName.split('.').at(-1)}`;
        setFieldError(fieldName, { messageKey });
      }
    }
  }

  const formik = useFormik({
    initialValues,
    validate: (values) => validateValues(schema, values).errors,
    // Validating on blur would clear the server's field errors before the user changes anything.
    validateOnBlur: false,
    onSubmit: submitValues,
  });

  async function submitForm() {
    if (isRequestPending.current) {
      return;
    }
    isRequestPending.current = true;
    await formik.submitForm();
    isRequestPending.current = false;
  }

  return { ...formik, submitForm, submitError };
}
