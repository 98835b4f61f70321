import { Card } from '@mui/material';
import { SaveButton, SimpleForm, Title, Toolbar, useNotify } from 'react-admin';
import { httpClient } from '../api/httpClient';
import { useApiMutation, useApiQuery } from '../hooks/useApi';
import { QueryResult } from './QueryResult';

/** Edits the single record that `GET` and `PUT` of `path` read and replace. */
export function SettingsPage({ path, title, children }) {
  const showNotification = useNotify();
  const query = useApiQuery(path);
  const mutation = useApiMutation((values) => httpClient.put(path, values));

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

  return (
    <>
      <Title title={title} />
      <QueryResult query={query}>
        {(record) => (
          <Card sx={{ mt: 2, maxWidth: 920 }}>
            <SimpleForm
              record={record}
              onSubmit={saveValues}
              toolbar={
                <Toolbar>
                  <SaveButton />
                </Toolbar>
              }
              disableInvalidFormNotification
              warnWhenUnsavedChanges
            >
              {children}
            </SimpleForm>
          </Card>
        )}
      </QueryResult>
    </>
  );
}
