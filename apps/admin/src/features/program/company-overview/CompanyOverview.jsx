import { DetailPage } from '../../../components/DetailPage';
import { CompanyPanel } from '../../accounts/companies/CompanyPanel';
import { CompanyRecordsPanel } from '../../after-sales/projects/CompanyRecordsPanel';
import { CompanyRequestsPanel } from '../../after-sales/customer-requests/CompanyRequestsPanel';
import { CompanyPointsPanel } from '../../loyalty/points/CompanyPointsPanel';
import { CompanyWarrantiesPanel } from '../../after-sales/warranties/CompanyWarrantiesPanel';
import { CompanyUsersPanel } from '../../accounts/companies/CompanyUsersPanel';

/** Shows each domain's panel about one company. */
export function CompanyOverview() {
  return (
    <DetailPage>
      {(company) => (
        <>
          <CompanyPanel company={company} />
          <CompanyUsersPanel />
          <CompanyPointsPanel />
          <CompanyRequestsPanel />
          <CompanyWarrantiesPanel />
          <CompanyRecordsPanel />
        </>
      )}
    </DetailPage>
  );
}
