import { Alert, Button } from '@mui/material';
import { UploadProgress } from '../../../components/UploadProgress';

const RETRYABLE_STATUSES = [0, 401, 429];

/** Shows the progress or the error of a `useSpreadsheetUpload`. */
export function UploadState({ upload: { isPending, percent, error }, processingLabel, onRetry }) {
  if (isPending) {
    return <UploadProgress percent={percent} processingLabel={processingLabel} />;
  }
  const retryButton = (RETRYABLE_STATUSES.includes(error?.status) || error?.status >= 500) && (
    <Button size="small" onClick={onRetry}>
      Retry
    </Button>
  );
  return (
    error && (
      <Alert severity="error" action={retryButton}>
        {error.message}
      </Alert>
    )
  );
}
