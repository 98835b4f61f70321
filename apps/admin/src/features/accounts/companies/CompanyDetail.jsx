import { FunctionField, TextField } from 'react-admin';
import { getCountryName } from '../../../components/CountryInput';
import { TimestampField } from '../../../components/DateFields';
import { DetailPage } from '../../../components/DetailPage';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { StateField } from '../../../components/StateField';
import { CompanyRecordsPanel } from '../../after-sales/projects/CompanyRecordsPanel';
import { CompanyPointsPanel } from '../../loyalty/points/CompanyPointsPanel';
import { CompanyWarrantiesPanel } from '../../after-sales/warranties/CompanyWarrantiesPanel';
import { MEMBERSHIP_CHOICES } from './choices';
import { CompanyUsersPanel } from './CompanyUsersPanel';

export function CompanyDetail() {
  return (
    <DetailPage>
      {(company) => (
        <>
          <Panel
            title="Company"
            actions={<StateField source="isClosed" choices={MEMBERSHIP_CHOICES} />}
          >
            <FieldGrid>
              <TextField source="street" />
              <FunctionField label="City" render={({ postcode, city }) => `${postcode} ${city}`} />
              <FunctionField label="Country" render={({ country }) => getCountryName(country)} />
              <TextField source="phone" />
              <TextField source="vatId" label="VAT ID" emptyText="–" />
              <TimestampField source="createdAt" label="Registered" />
              {company.isClosed && <TimestampField source="closedAt" label="Closed" />}
            </FieldGrid>
          </Panel>
          <CompanyUsersPanel />
          <CompanyPointsPanel />
          <CompanyWarrantiesPanel />
          <CompanyRecordsPanel />
        </>
      )}
    </DetailPage>
  );
}
