import { useState } from 'react';
import { useNotify } from 'react-admin';
import { httpClient } from '../api/httpClient';
import { useApiMutation, useApiQuery } from './useApi';

/** Loads the single record at `path`. `sendValues(values, record)` saves it, by default with PUT. */
export function useSingletonRecord(path, sendValues = (values) => httpClient.put(path, values)) {
  const showNotification = useNotify();
  const [saveCount, setSaveCount] = useState(0);
  const query = useApiQuery(path);
  const mutation = useApiMutation((values) => sendValues(values, query.data));

  /** Resolves to the server's field errors, which the form shows. */
  async function saveValues(values) {
    try {
      await mutation.mutateAsync(values);
      await query.refetch();
      setSaveCount(saveCount + 1);
      showNotification('Saved', { type: 'success' });
      return undefined;
    } catch (error) {
      showNotification(error.message, { type: 'error' });
      return error.body?.errors;
    }
  }

  return { query, saveCount, saveValues };
}
