import { DataTable, SelectField } from 'react-admin';
import { httpClient } from '../../../../api/httpClient';
import { ActionButton } from '../../../../components/ActionButton';
import { TimestampField } from '../../../../components/DateFields';
import { ListPage } from '../../../../components/ListPage';
import { IMPORT_KINDS } from '../importKinds';
import { ImportTabs } from '../ImportTabs';

function renderDeleteButton({ id, name }) {
  return (
    <ActionButton
      label="Delete"
      color="error"
      title={`Delete ${name}?`}
      message="Scripts that use this mapping will fail. Imported records stay."
      successMessage="Mapping deleted"
      onSubmit={() => httpClient.delete(`/import-mappings/${id}`)}
    />
  );
}

export function MappingList() {
  return (
    <>
      <ImportTabs value="mappings" />
      <ListPage
        sort={{ field: 'name', order: 'ASC' }}
        searchLabel="Name"
        rowClick={false}
        emptyMessage="No mappings yet. You save one when you import a file with its own headers."
      >
        <DataTable.Col source="name" />
        <DataTable.Col label="Imports">
          <SelectField source="kind" choices={IMPORT_KINDS} />
        </DataTable.Col>
        <DataTable.Col label="ID for scripts" render={({ id }) => <code>{id}</code>} />
        <DataTable.Col source="updatedAt" label="Saved" field={TimestampField} />
        <DataTable.Col label="" align="right" render={renderDeleteButton} />
      </ListPage>
    </>
  );
}
