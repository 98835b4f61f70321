import { DataTable, SelectField, useRecordContext } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { Panel } from '../../../components/Panel';
import { RelatedTable } from '../../../components/RelatedTable';
import { StateField } from '../../../components/StateField';
import { ROLE_CHOICES, USER_STATE_CHOICES } from './choices';

function MakeOwnerButton() {
  const user = useRecordContext();
  if (!user.active || user.role === 'owner') {
    return null;
  }
  return (
    <ActionButton
      label="Make owner"
      title={`Make ${user.name} an owner?`}
      message="Use this when the company’s owner cannot do it in the app. An owner can spend the points, remove users and close the company."
      successMessage="Role changed"
      onSubmit={() =>
        httpClient.patch(`/companies/${user.companyId}/users/${user.id}`, { role: 'owner' })
      }
    />
  );
}

export function CompanyUsersPanel() {
  return (
    <Panel title="Users">
      <RelatedTable
        reference="users"
        target="companyId"
        sort={{ field: 'name', order: 'ASC' }}
        emptyMessage="All users of this company have been erased."
      >
        <DataTable.Col source="name" />
        <DataTable.Col source="email" label="E-mail address" />
        <DataTable.Col source="role">
          <SelectField source="role" choices={ROLE_CHOICES} />
        </DataTable.Col>
        <DataTable.Col source="state" label="Account">
          <StateField source="state" choices={USER_STATE_CHOICES} />
        </DataTable.Col>
        <DataTable.Col align="right">
          <MakeOwnerButton />
        </DataTable.Col>
      </RelatedTable>
    </Panel>
  );
}
