import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import { getChangedFields } from '../utils/getChangedFields';
import { useDraft, useHasDraft } from './useDraft';
import { useForm } from './useForm';

/**
 * A `useForm` whose changed fields survive leaving the screen, an expired session and a restart.
 * Pass current data as `initialValues`: each unchanged field follows it.
 * `onSubmit` receives `{values, changes, idempotencyKey}`, and an edit sends only `changes`.
 */
export function useDraftForm({ draftKey, initialValues, schema, onSubmit, onSuccess }) {
  const draft = useDraft(draftKey);
  const hasDraft = useHasDraft(draftKey);
  const [restoredValues] = useState(() => ({ ...initialValues, ...draft.getValues() }));
  const [wasRestored, setWasRestored] = useState(!isEqual(restoredValues, initialValues));
  const previousInitialValues = useRef(initialValues);
  const savedValues = useRef(initialValues);
  const form = useForm({ initialValues: restoredValues, schema, onSubmit: submitDraft, onSuccess });

  useEffect(() => {
    if (!isEqual(previousInitialValues.current, initialValues)) {
      form.setValues({ ...initialValues, ...getChangedFields(savedValues.current, form.values) });
      previousInitialValues.current = initialValues;
      savedValues.current = initialValues;
    }
  });

  useEffect(() => {
    draft.saveValues(getChangedFields(savedValues.current, form.values));
  }, [draft, form.values]);

  async function submitDraft(values, typedValues) {
    const typedChanges = getChangedFields(savedValues.current, typedValues);
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name]) => name in typedChanges),
    );
    const result = await draft.submitDraft((idempotencyKey) =>
      onSubmit({ values, changes, idempotencyKey }),
    );
    savedValues.current = { ...savedValues.current, ...typedChanges };
    setWasRestored(false);
    return result;
  }

  function discardDraft() {
    savedValues.current = initialValues;
    form.resetForm({ values: initialValues });
    draft.discardDraft();
    setWasRestored(false);
  }

  return { ...form, hasDraft, isDraftRestored: wasRestored && hasDraft, discardDraft };
}
