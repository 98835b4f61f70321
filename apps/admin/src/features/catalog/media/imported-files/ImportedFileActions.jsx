import { Button, LinearProgress, Stack, Typography } from '@mui/material';
import { Link, useNotify, useRecordContext, useRefresh } from 'react-admin';
import { httpClient } from '../../../../api/httpClient';
import { ActionButton } from '../../../../components/ActionButton';
import { Panel } from '../../../../components/Panel';
import { formatCount, formatNumber } from '../../../../formatters';
import { useApiMutation } from '../../../../hooks/useApi';

function describeRetry({ queuedCount, refusedCount }) {
  const sentences = [
    queuedCount > 0 && `${formatCount(queuedCount, 'file')} queued for download.`,
    refusedCount > 0 &&
      `${formatCount(refusedCount, 'address is', 'addresses are')} still not allowed.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'Nothing was left to retry.';
}

function RetryButton({ path, children, ...buttonProps }) {
  const showNotification = useNotify();
  const refreshPage = useRefresh();
  const mutation = useApiMutation(() => httpClient.post(`${path}/retry`), {
    onSuccess: (result) =>
      showNotification(describeRetry(result), {
        type: result.refusedCount > 0 ? 'warning' : 'info',
      }),
    onError: (error) => showNotification(error.message, { type: 'error' }),
    onSettled: () => refreshPage(),
  });

  return (
    <Button
      size="small"
      loading={mutation.isPending}
      onClick={() => mutation.mutate()}
      {...buttonProps}
    >
      {children}
    </Button>
  );
}

export function FileActions() {
  const { id, state } = useRecordContext();
  const path = `/imported-files/${id}`;
  return (
    state !== 'done' && (
      <Stack direction="row" sx={{ justifyContent: 'flex-end' }}>
        {state === 'failed' && <RetryButton path={path}>Retry</RetryButton>}
        <ActionButton
          label="Discard"
          variant="text"
          color="error"
          title="Stop waiting for this file?"
          message="Its products stay without it. An import that names it adds it to this list again."
          successMessage="File discarded"
          onSubmit={() => httpClient.delete(path)}
        />
      </Stack>
    )
  );
}

export function FileCountsPanel({ counts }) {
  const { waitingDownloadCount, waitingUploadCount, doneCount, failedCount } = counts;
  const endedCount = doneCount + failedCount;
  const actions = (
    <>
      {waitingUploadCount > 0 && (
        <Button size="small" variant="outlined" component={Link} to="/file-upload">
          Upload files
        </Button>
      )}
      {failedCount > 0 && (
        <RetryButton path="/imported-files" variant="outlined">
          Retry failed
        </RetryButton>
      )}
    </>
  );

  return (
    <Panel title="Files named in imports" actions={actions} sx={{ mt: 2 }}>
      <Typography role="status">
        {formatNumber(doneCount)} done, {formatNumber(failedCount)} failed,{' '}
        {formatNumber(waitingDownloadCount)} waiting for their download,{' '}
        {formatNumber(waitingUploadCount)} waiting for an upload.
      </Typography>
      {waitingDownloadCount > 0 && (
        <LinearProgress
          aria-label="Downloads"
          variant="determinate"
          value={(100 * endedCount) / (endedCount + waitingDownloadCount)}
          sx={{ mt: 1.5 }}
        />
      )}
    </Panel>
  );
}
