import { useEffect, useState } from 'react';
import { useDraft } from './useDraft';
import { useForm } from './useForm';

/**
 * A `useForm` whose input survives leaving the screen, an expired session and a restart.
 * `onSubmit` receives `(values, idempotencyKey)`.
 */
export function useDraftForm({ draftKey, initialValues, schema, onSubmit, onSuccess }) {
  const draft = useDraft(draftKey);
  const [restoredValues] = useState(() => ({ ...initialValues, ...draft.getValues() }));
  const [hasChanged, setHasChanged] = useState(false);
  const form = useForm({
    initialValues: restoredValues,
    schema,
    onSubmit: (values) => draft.submitDraft((idempotencyKey) => onSubmit(values, idempotencyKey)),
    onSuccess,
  });

  // An untouched form stores no draft, which would hide newer `initialValues` later.
  if (form.dirty && !hasChanged) {
    setHasChanged(true);
  }

  useEffect(() => {
    if (hasChanged) {
      draft.saveValues(form.values);
    }
  }, [draft, form.values, hasChanged]);

  return { ...form, discardDraft: draft.discardDraft };
}
