import { Alert, Stack } from '@mui/material';
import {
  RecordRepresentation,
  Show,
  useNotify,
  useRedirect,
  useResourceContext,
  useShowContext,
  WithRecord,
} from 'react-admin';

// Renews the signed URLs of photos and certificates long before they expire.
const REFRESH_INTERVAL_MS = 5 * 60_000;

function LoadErrorAlert() {
  const { error } = useShowContext();
  return error && <Alert severity="error">{error.message}</Alert>;
}

/** Shows one record as a column of `Panel`s. `children` is a function of the loaded record. */
export function DetailPage({ children, hasSignedUrls = false }) {
  const resource = useResourceContext();
  const showNotification = useNotify();
  const redirectTo = useRedirect();

  /** react-admin's default reports every error as a missing record, and leaves the page. */
  function handleError(error) {
    if (error.status === 404) {
      showNotification('ra.notification.item_doesnt_exist', { type: 'error' });
      redirectTo('list', resource);
    } else {
      showNotification(error.message, { type: 'error' });
    }
  }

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
        <WithRecord render={children} empty={<LoadErrorAlert />} />
      </Stack>
    </Show>
  );
}
