import { FunctionField, TextField } from 'react-admin';
import { getCountryName } from '../../../components/CountryInput';
import { TimestampField } from '../../../components/DateFields';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { StateField } from '../../../components/StateField';
import { MEMBERSHIP_CHOICES } from './choices';

export function CompanyPanel({ company }) {
  return (
    <Panel title="Company" actions={<StateField source="isClosed" choices={MEMBERSHIP_CHOICES} />}>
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
  );
}
