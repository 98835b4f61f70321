import { Typography } from '@mui/material';
import { DataTable, ReferenceInput, SelectInput, useResourceDefinitions } from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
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
  return Object.values(useResourceDefinitions())
    .filter(({ name }) => name !== 'audit-entries')
    .map(({ name, options }) => ({ id: name, name: options.label }))
    .toSorted((first, second) => first.name.localeCompare(second.name));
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
