import { Stack } from '@mui/material';
import { RecordRepresentation, Show, useShowContext, WithRecord } from 'react-admin';
import { useMissingRecordRedirect } from '../hooks/useMissingRecordRedirect';
import { LoadError } from './LoadError';

// Renews the signed URLs of photos and certificates long before they expire.
const REFRESH_INTERVAL_MS = 5 * 60_000;

function RecordLoadError() {
  return <LoadError query={useShowContext()} />;
}

/** Shows one record as a column of `Panel`s. `children` is a function of the loaded record. */
export function DetailPage({ children, hasSignedUrls = false }) {
  const handleError = useMissingRecordRedirect();

  return (
    <Show
      title={<RecordRepresentation />}
      actions={false}
      component="div"
      queryOptions={{
        refetchInterval: hasSignedUrls && REFRESH_INTERVAL_MS,
        refetchIntervalInBackground: true,
        onError: handleError,
      }}
    >
      <Stack spacing={2}>
        <RecordLoadError />
        <WithRecord render={children} />
      </Stack>
    </Show>
  );
}
