import { DataTable, Link, ResourceContextProvider, TextField } from 'react-admin';
import { CaptionedCell } from '../../../components/CaptionedCell';
import { LocalTable } from '../../../components/LocalTable';
import { formatAddress } from './formatAddress';
import { VerifyCompanyButton } from './VerificationButtons';

function renderCompany(company) {
  return (
    <CaptionedCell caption={formatAddress(company)}>
      <Link to={`/companies/${company.id}/show`}>{company.name}</Link>
    </CaptionedCell>
  );
}

/** Lists Gold companies that wait for verification. `children` are further `DataTable.Col`s. */
export function PendingCompanyTable({ companies, children }) {
  return (
    <ResourceContextProvider value="companies">
      <LocalTable rows={companies}>
        <DataTable.Col label="Company" render={renderCompany} />
        <DataTable.Col label="VAT ID">
          <TextField source="vatId" emptyText="–" />
        </DataTable.Col>
        {children}
        <DataTable.Col align="right">
          <VerifyCompanyButton />
        </DataTable.Col>
      </LocalTable>
    </ResourceContextProvider>
  );
}
