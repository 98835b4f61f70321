import { Card, Stack } from '@mui/material';
import { Form, SaveButton, Title, Toolbar } from 'react-admin';
import { useSingletonRecord } from '../hooks/useSingletonRecord';
import { QueryResult } from './QueryResult';

/** Edits the single record that `GET` and `PUT` of `path` read and replace. */
export function SettingsPage({ path, title, children }) {
  const { query, saveValues } = useSingletonRecord(path);

  return (
    <>
      <Title title={title} />
      <QueryResult query={query}>
        {(record) => (
          <Card sx={{ mt: 2, maxWidth: 920 }}>
            <Form
              record={record}
              onSubmit={saveValues}
              disableInvalidFormNotification
              warnWhenUnsavedChanges
            >
              <Stack sx={{ p: 2, alignItems: 'flex-start' }}>{children}</Stack>
              <Toolbar>
                <SaveButton />
              </Toolbar>
            </Form>
          </Card>
        )}
      </QueryResult>
    </>
  );
}
