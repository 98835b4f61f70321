import { Alert } from '@mui/material';
import { Link } from 'react-admin';
import { formatCount } from '../../../../formatters';
import { useApiQuery } from '../../../../hooks/useApi';

export function MissingFilesNotice({ materialNumber }) {
  const { data } = useApiQuery('/imported-files', { materialNumber, perPage: 1 });
  const search = new URLSearchParams({ filter: JSON.stringify({ materialNumber }) });
  return (
    data?.totalCount > 0 && (
      <Alert severity="info">
        {formatCount(data.totalCount, 'imported file has', 'imported files have')} not arrived yet.{' '}
        <Link to={`/imported-files?${search}`}>Show which</Link>
      </Alert>
    )
  );
}
