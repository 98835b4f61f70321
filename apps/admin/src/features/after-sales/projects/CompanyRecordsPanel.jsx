import { RecordsPanel } from './RecordsPanel';

export function CompanyRecordsPanel() {
  return (
    <RecordsPanel
      title="Installation records"
      target="companyId"
      emptyMessage="This company has no installation records."
    />
  );
}
