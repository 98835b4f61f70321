import { Button, Stack, Typography } from '@mui/material';
import { Title } from 'react-admin';
import { Panel } from '../../../components/Panel';
import { formatNumber } from '../../../formatters';
import { FileSelection } from './FileSelection';
import { UploadTable } from './UploadTable';
import { useUploadQueue, useUploads } from './useUploadQueue';

function UploadsPanel() {
  const uploads = useUploads();
  const { retryUploads, removeUploads } = useUploadQueue();
  if (uploads.length === 0) {
    return null;
  }
  const [queued, uploading, completed, failed] = ['queued', 'uploading', 'completed', 'failed'].map(
    (status) => uploads.filter((upload) => upload.status === status),
  );

  const actions = (
    <>
      {failed.length > 0 && <Button onClick={() => retryUploads(failed)}>Retry failed</Button>}
      {queued.length > 0 && <Button onClick={() => removeUploads(queued)}>Cancel waiting</Button>}
      {completed.length > 0 && (
        <Button onClick={() => removeUploads(completed)}>Hide uploaded</Button>
      )}
    </>
  );
  return (
    <Panel title="Uploads" actions={actions}>
      <Typography role="status" sx={{ mb: 1 }}>
        {formatNumber(completed.length)} of {formatNumber(uploads.length)} uploaded
        {failed.length > 0 && `, ${formatNumber(failed.length)} failed`}.
        {uploading.length > 0 && ' You can work on other pages, but keep this browser tab open.'}
      </Typography>
      <UploadTable uploads={uploads} hasProductColumn />
    </Panel>
  );
}

export function FileUploadPage() {
  return (
    <Stack spacing={2} sx={{ mt: 2 }}>
      <Title title="File upload" />
      <Panel title="Add files to many products at once">
        <FileSelection hint="Each file goes to the products that an import named it for, or else to the one whose material number is in its name, such as 41010100_dimensions.pdf. You can check the list before anything is uploaded." />
      </Panel>
      <UploadsPanel />
    </Stack>
  );
}
