import { Typography } from '@mui/material';
import { DataTable } from 'react-admin';
import { CaptionedCell } from '../../../components/CaptionedCell';
import { TimestampField } from '../../../components/DateFields';
import { Panel } from '../../../components/Panel';
import { QueryResult } from '../../../components/QueryResult';
import { formatNumber } from '../../../formatters';
import { useApiQuery } from '../../../hooks/useApi';
import { PendingCompanyTable } from '../../accounts/companies/PendingCompanyTable';
import { SOURCE_CHOICES } from '../../loyalty/points/sourceChoices';

const MAX_COMPANY_COUNT = 100;

function formatSourceTotal({ source, points }) {
  return `${SOURCE_CHOICES.find(({ id }) => id === source).name} ${formatNumber(points)}`;
}

function renderPointsOrigin({ pointsBySource, formerUserPoints }) {
  const caption =
    formerUserPoints > 0 && `${formatNumber(formerUserPoints)} from users who have left`;
  return (
    <CaptionedCell caption={caption}>
      {pointsBySource.map(formatSourceTotal).join(' · ') || '–'}
    </CaptionedCell>
  );
}

function renderCompanies({ items, totalCount }) {
  if (totalCount === 0) {
    return <Typography color="text.secondary">Every Gold company has been checked.</Typography>;
  }
  return (
    <>
      <Typography variant="body2" color="text.secondary" sx={{ mb: 1 }}>
        They get no customer requests until you verify them.
        {totalCount > items.length &&
          ` These are the oldest ${items.length} of ${formatNumber(totalCount)}.`}
      </Typography>
      <PendingCompanyTable companies={items}>
        <DataTable.Col label="Points came from" render={renderPointsOrigin} />
        <DataTable.Col source="createdAt" label="Registered" field={TimestampField} disableSort />
      </PendingCompanyTable>
    </>
  );
}

export function VerificationPanel() {
  const query = useApiQuery('/companies/pending-verification', { perPage: MAX_COMPANY_COUNT });

  return (
    <Panel title="Gold companies waiting for verification" sx={{ mt: 2 }}>
      <QueryResult query={query}>{renderCompanies}</QueryResult>
    </Panel>
  );
}
