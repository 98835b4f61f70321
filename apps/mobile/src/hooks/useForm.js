import isEqual from 'fast-deep-equal';
import { getIn, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { validateValues } from '../validation/validateValues';

/**
 * Formik with a Joi `schema`. `onSubmit(parsedValues, typedValues)` sends it, and its error becomes
 * `submitError`. Each of the server's `fieldErrors` marks its field until that field changes.
 */
export function useForm({ initialValues, schema, onSubmit, onSuccess }) {
  const [{ error, failedValues }, setFailure] = useState({});
  const isRequestPending = useRef(false);

  async function submitValues(values) {
    setFailure({});
    try {
      const result = await onSubmit(validateValues(schema, values).parsedValues, values);
      onSuccess?.(result);
    } catch (submitError) {
      setFailure({ error: submitError, failedValues: values });
    }
  }

  const formik = useFormik({
    initialValues,
    validate: (values) => validateValues(schema, values).errors,
    validateOnBlur: false,
    onSubmit: submitValues,
  });

  function getFieldMeta(name) {
    const meta = formik.getFieldMeta(name);
    const isRejected =
      error?.details?.fieldErrors?.[name] && isEqual(meta.value, getIn(failedValues, name));
    const messageKey = `validation.rejected.${name.split('.').at(-1)}`;
    return isRejected ? { ...meta, error: { messageKey } } : meta;
  }

  async function submitForm() {
    if (isRequestPending.current) {
      return;
    }
    isRequestPending.current = true;
    await formik.submitForm();
    isRequestPending.current = false;
  }

  // A refusal applies only to the values that were sent.
  const isErrorCurrent = error?.isRetryable || isEqual(failedValues, formik.values);
  return { ...formik, getFieldMeta, submitForm, submitError: isErrorCurrent ? error : null };
}
