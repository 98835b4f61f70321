import { useNotify } from 'react-admin';
import { httpClient } from '../api/httpClient';
import { useApiMutation, useApiQuery } from './useApi';

/** Loads and saves the single record that `GET` and `PUT` of `path` read and replace. */
export function useSingletonRecord(path) {
  const showNotification = useNotify();
  const query = useApiQuery(path);
  const mutation = useApiMutation((values) => httpClient.put(path, values));

  /** Resolves to the server's field errors, which the form shows. */
  async function saveValues(values) {
    try {
      await mutation.mutateAsync(values);
      await query.refetch();
      showNotification('Saved', { type: 'success' });
      return undefined;
    } catch (error) {
      showNotification(error.message, { type: 'error' });
      return error.body?.errors;
    }
  }

  return { query, saveValues };
}
