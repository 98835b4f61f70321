import { DataTable, Link, ListContextProvider, useList } from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { Panel } from '../../../components/Panel';
import { StateField } from '../../../components/StateField';
import { OFFER_STATE_CHOICES } from './choices';

function renderCompany({ companyId, companyName, isCompanyClosed }) {
  return (
    <Link to={`/companies/${companyId}/show`}>
      {isCompanyClosed ? `${companyName} (closed)` : companyName}
    </Link>
  );
}

export function OffersPanel({ offers }) {
  const listContext = useList({ data: offers.map((offer) => ({ ...offer, id: offer.companyId })) });

  return (
    <Panel title="Offers">
      <ListContextProvider value={listContext}>
        <DataTable bulkActionButtons={false} rowClick={false}>
          <DataTable.Col label="Company" render={renderCompany} />
          <DataTable.Col label="State">
            <StateField source="state" choices={OFFER_STATE_CHOICES} />
          </DataTable.Col>
          <DataTable.Col source="offeredAt" label="Sent" field={TimestampField} disableSort />
          <DataTable.Col
            source="expiresAt"
            label="Valid until"
            field={TimestampField}
            disableSort
          />
          <DataTable.Col source="answeredAt" label="Answered" field={TimestampField} disableSort />
        </DataTable>
      </ListContextProvider>
    </Panel>
  );
}
