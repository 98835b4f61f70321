import { DataTable, SelectField, SelectInput } from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
import { StateField } from '../../../components/StateField';
import { STAFF_ROLE_CHOICES } from './roleChoices';

const ACCESS_CHOICES = [
  { id: true, name: 'Active', tone: 'success' },
  { id: false, name: 'Deactivated', tone: 'neutral' },
];

const FILTERS = [
  <SelectInput key="active" source="active" label="Access" choices={ACCESS_CHOICES} alwaysOn />,
];

export function AdministratorList() {
  return (
    <ListPage
      sort={{ field: 'name', order: 'ASC' }}
      searchLabel="Name or e-mail address"
      filters={FILTERS}
      createLabel="New administrator"
      emptyMessage="No administrators yet."
    >
      <DataTable.Col source="name" />
      <DataTable.Col source="email" label="E-mail address" />
      <DataTable.Col source="role">
        <SelectField source="role" choices={STAFF_ROLE_CHOICES} />
      </DataTable.Col>
      <DataTable.Col source="active" label="Access">
        <StateField source="active" choices={ACCESS_CHOICES} />
      </DataTable.Col>
      <DataTable.Col source="createdAt" label="Added" field={TimestampField} />
    </ListPage>
  );
}
