import AddIcon from '@mui/icons-material/Add';
import { Chip } from '@mui/material';
import { useState } from 'react';
import { DataTable, required, TextInput } from 'react-admin';
import { httpClient } from '../../../../api/httpClient';
import { ActionButton } from '../../../../components/ActionButton';
import { TimestampField } from '../../../../components/DateFields';
import { ListPage } from '../../../../components/ListPage';
import { ImportTabs } from '../ImportTabs';
import { NewKeyDialog } from './NewKeyDialog';

function renderRevocation({ id, name, revokedAt }) {
  return revokedAt ? (
    <Chip size="small" label="Revoked" />
  ) : (
    <ActionButton
      label="Revoke"
      color="error"
      title={`Revoke ${name}?`}
      message="Scripts that use this key can no longer import. This cannot be undone."
      successMessage="Key revoked"
      onSubmit={() => httpClient.delete(`/import-keys/${id}`)}
    />
  );
}

export function ImportKeyList() {
  const [newToken, setNewToken] = useState(null);
  const createButton = (
    <ActionButton
      label="Create key"
      icon={<AddIcon />}
      variant="contained"
      title="Create an import key"
      message="A script with this key can import products, spare parts and serial numbers, and nothing else."
      successMessage="Key created"
      onSubmit={({ name }) => httpClient.post('/import-keys', { name })}
      onSuccess={({ token }) => setNewToken(token)}
    >
      <TextInput source="name" helperText="Shown in the history" validate={required()} autoFocus />
    </ActionButton>
  );

  return (
    <>
      <ImportTabs value="keys" />
      <ListPage
        sort={{ field: 'createdAt', order: 'DESC' }}
        actions={createButton}
        rowClick={false}
        emptyMessage="No keys yet. Create one for a script that imports every night."
      >
        <DataTable.Col source="name" />
        <DataTable.Col source="createdAt" label="Created" field={TimestampField} />
        <DataTable.Col source="administratorName" label="Created by" disableSort />
        <DataTable.Col source="lastUsedAt" label="Last used" field={TimestampField} disableSort />
        <DataTable.Col label="" align="right" render={renderRevocation} />
      </ListPage>
      {newToken && <NewKeyDialog token={newToken} onClose={() => setNewToken(null)} />}
    </>
  );
}
