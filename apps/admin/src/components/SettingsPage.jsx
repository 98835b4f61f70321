import { Card } from '@mui/material';
import { SaveButton, SimpleForm, Title, Toolbar } from 'react-admin';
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
