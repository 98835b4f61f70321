import { Alert, AlertTitle } from '@mui/material';
import { QueryResult } from '../../../components/QueryResult';
import { formatCount, formatNumber } from '../../../formatters';
import { useApiQuery } from '../../../hooks/useApi';

/** Counts what a notice with this product and range affects, whether or not it is saved. */
export function ImpactSummary({ notice: { materialNumber, producedFrom, producedUntil } }) {
  const impactQuery = useApiQuery('/safety-notices/impact', {
    materialNumber,
    producedFrom: producedFrom || undefined,
    producedUntil: producedUntil || undefined,
  });

  return (
    <QueryResult query={impactQuery}>
      {({ companyCount, installedSerialCount, serialCount, undatedSerialCount }) => (
        <Alert severity="info" role="status">
          <AlertTitle>
            Affects {formatCount(companyCount, 'company', 'companies')} with{' '}
            {formatCount(installedSerialCount, 'installed unit')}
          </AlertTitle>
          It covers {formatCount(serialCount, 'serial number')} in the catalog
          {undatedSerialCount > 0 &&
            `, including ${formatNumber(undatedSerialCount)} without a production date`}
          .
        </Alert>
      )}
    </QueryResult>
  );
}
