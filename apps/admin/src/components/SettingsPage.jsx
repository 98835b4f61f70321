import { Card, Stack } from '@mui/material';
import { Form, SaveButton, Title, Toolbar } from 'react-admin';
import { getChangedFields } from '../api/getChangedFields';
import { httpClient } from '../api/httpClient';
import { useSingletonRecord } from '../hooks/useSingletonRecord';
import { QueryResult } from './QueryResult';

// A refetch updates only the fields that the administrator has not edited.
const RESET_OPTIONS = { keepDirtyValues: true };

/** Edits the single record that `GET` and `PATCH` of `path` read and change. */
export function SettingsPage({ path, title, children }) {
  const { query, saveCount, saveValues } = useSingletonRecord(path, (values, record) =>
    httpClient.patch(path, getChangedFields(record, values)),
  );

  return (
    <>
      <Title title={title} />
      <QueryResult query={query}>
        {(record) => (
          <Card sx={{ mt: 2, maxWidth: 920 }}>
            <Form
              key={saveCount}
              record={record}
              resetOptions={RESET_OPTIONS}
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
