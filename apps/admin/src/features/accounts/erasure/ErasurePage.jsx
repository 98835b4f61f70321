import { DataTable, SelectInput } from 'react-admin';
import { CompanyLinkField } from '../../../components/CompanyLinkField';
import { ListPage } from '../../../components/ListPage';
import { Panel } from '../../../components/Panel';
import { StateField } from '../../../components/StateField';
import { USER_STATE_CHOICES } from '../companies/choices';
import { ConsumerErasurePanel } from './ConsumerErasurePanel';
import { EraseUserButton } from './EraseUserButton';

const FILTERS = [
  <SelectInput key="state" source="state" label="Account" choices={USER_STATE_CHOICES} alwaysOn />,
];

export function ErasurePage() {
  return (
    <>
      <ConsumerErasurePanel />
      <Panel title="App users">
        <ListPage
          resource="users"
          title="Data erasure"
          sort={{ field: 'name', order: 'ASC' }}
          searchLabel="Name or e-mail address"
          filters={FILTERS}
          rowClick={false}
          emptyMessage="Nobody has registered in the app yet."
          // Keeps the name of an erased person out of the browser's history.
          disableSyncWithLocation
        >
          <DataTable.Col source="name" />
          <DataTable.Col source="email" label="E-mail address" />
          <DataTable.Col source="companyName" label="Company" field={CompanyLinkField} />
          <DataTable.Col source="state" label="Account">
            <StateField source="state" choices={USER_STATE_CHOICES} />
          </DataTable.Col>
          <DataTable.Col align="right">
            <EraseUserButton />
          </DataTable.Col>
        </ListPage>
      </Panel>
    </>
  );
}
