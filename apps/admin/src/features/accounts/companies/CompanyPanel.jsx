import { FunctionField, TextField } from 'react-admin';
import { getCountryName } from '../../../components/CountryInput';
import { TimestampField } from '../../../components/DateFields';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { StateField } from '../../../components/StateField';
import { MEMBERSHIP_CHOICES, VERIFICATION_CHOICES } from './choices';
import {
  ReinstateCompanyButton,
  SuspendCompanyButton,
  VerifyCompanyButton,
} from './VerificationButtons';

function CompanyActions({ company }) {
  if (company.isSuspended) {
    return <ReinstateCompanyButton />;
  }
  return (
    <>
      {!company.isVerified && <VerifyCompanyButton />}
      <SuspendCompanyButton />
    </>
  );
}

export function CompanyPanel({ company }) {
  return (
    <Panel title="Company" actions={!company.isClosed && <CompanyActions company={company} />}>
      <FieldGrid>
        <TextField source="street" />
        <FunctionField label="City" render={({ postcode, city }) => `${postcode} ${city}`} />
        <FunctionField label="Country" render={({ country }) => getCountryName(country)} />
        <TextField source="phone" />
        <TextField source="vatId" label="VAT ID" emptyText="–" />
        <TimestampField source="createdAt" label="Registered" />
        <StateField source="isClosed" label="Membership" choices={MEMBERSHIP_CHOICES} />
        <StateField
          source="verificationState"
          label="Verification"
          choices={VERIFICATION_CHOICES}
        />
        {company.isVerified && <TimestampField source="verifiedAt" label="Verified on" />}
        {company.isSuspended && <TimestampField source="suspendedAt" label="Suspended on" />}
        {company.isClosed && <TimestampField source="closedAt" label="Closed" />}
      </FieldGrid>
    </Panel>
  );
}
