import { Typography } from '@mui/material';
import { DataTable, ReferenceInput, SelectInput } from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
import { useApiQuery } from '../../../hooks/useApi';
import { formatChange, formatIdentifier } from './formatAuditEntry';

function renderChanges({ changes, isConfirmed }) {
  if (!isConfirmed) {
    return (
      <Typography variant="body2" color="warning">
        Still running or interrupted. Check the record.
      </Typography>
    );
  }
  return changes.map((change) => (
    <Typography
      key={change.field}
      variant="body2"
      color="text.secondary"
      sx={{ overflowWrap: 'anywhere' }}
    >
      {formatChange(change)}
    </Typography>
  ));
}

function useAreaChoices() {
  const { data } = useApiQuery('/audit-entries/resources');
  return data?.items.map((resource) => ({ id: resource, name: formatIdentifier(resource) })) ?? [];
}

export function AuditEntryList() {
  const filters = [
    <ReferenceInput
      key="administratorId"
      source="administratorId"
      reference="administrators"
      sort={{ field: 'name', order: 'ASC' }}
      perPage={100}
      alwaysOn
    >
      <SelectInput label="Administrator" optionText="name" />
    </ReferenceInput>,
    <SelectInput
      key="resource"
      source="resource"
      label="Area"
      choices={useAreaChoices()}
      alwaysOn
    />,
  ];

  return (
    <ListPage
      sort={{ field: 'at', order: 'DESC' }}
      searchLabel="Record"
      filters={filters}
      emptyMessage="Nothing has been changed yet."
      rowClick={false}
    >
      <DataTable.Col source="at" label="Time" field={TimestampField} />
      <DataTable.Col source="administratorName" label="Administrator" />
      <DataTable.Col label="Action" render={({ action }) => formatIdentifier(action)} />
      <DataTable.Col source="subjectName" label="Record" disableSort />
      <DataTable.Col label="Changes" render={renderChanges} />
    </ListPage>
  );
}
