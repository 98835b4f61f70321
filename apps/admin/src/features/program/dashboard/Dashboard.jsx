import { Box } from '@mui/material';
import { Title } from 'react-admin';
import { Panel } from '../../../components/Panel';
import { QueryResult } from '../../../components/QueryResult';
import { RoleGate } from '../../../components/RoleGate';
import { useApiQuery } from '../../../hooks/useApi';
import { ScanChart, StatusChart } from './DashboardCharts';
import { QueueTiles } from './QueueTiles';
import { UnmatchedCodeTable } from './UnmatchedCodeTable';
import { VerificationPanel } from './VerificationPanel';

const GRID_STYLE = {
  display: 'grid',
  gap: 2,
  mt: 2,
  gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 2fr) minmax(0, 1fr)' },
};

export function Dashboard() {
  const query = useApiQuery('/statistics');

  return (
    <>
      <Title title="Dashboard" />
      <QueueTiles />
      <RoleGate staffRole="service">
        <VerificationPanel />
      </RoleGate>
      <QueryResult query={query}>
        {({ scansPerDay, companiesPerStatus, unmatchedCodes }) => (
          <Box sx={GRID_STYLE}>
            <Panel title="Scans per day">
              <ScanChart scansPerDay={scansPerDay} />
            </Panel>
            <Panel title="Companies per status">
              <StatusChart companiesPerStatus={companiesPerStatus} />
            </Panel>
            <Panel title="Scanned but not in the catalog" sx={{ gridColumn: '1 / -1' }}>
              <UnmatchedCodeTable unmatchedCodes={unmatchedCodes} dayCount={scansPerDay.length} />
            </Panel>
          </Box>
        )}
      </QueryResult>
    </>
  );
}
