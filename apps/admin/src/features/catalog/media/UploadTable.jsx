import { Button, Stack, Typography } from '@mui/material';
import { DataTable, SelectField } from 'react-admin';
import { LocalTable } from '../../../components/LocalTable';
import { StateField } from '../../../components/StateField';
import { UploadProgress } from '../../../components/UploadProgress';
import { formatProduct, ProductLink } from '../products/ProductReferences';
import { FILE_KIND_CHOICES } from './fileKinds';
import { FileNameField } from './FileNameField';
import { useUploadQueue, useUploads } from './useUploadQueue';

// In the order of the table's rows.
const STATUS_CHOICES = [
  { id: 'uploading' },
  { id: 'failed', name: 'Failed', tone: 'danger' },
  { id: 'queued', name: 'Waiting', tone: 'neutral' },
  { id: 'completed', name: 'Uploaded', tone: 'success' },
];

function renderProductLink({ product, kind }) {
  if (!product) {
    return 'As named in the import';
  }
  return (
    <ProductLink
      materialNumber={product.materialNumber}
      tabPath={kind === 'image' ? 'pictures' : 'files'}
    >
      {formatProduct(product)}
    </ProductLink>
  );
}

function renderStatus({ status, percent, errorMessage }) {
  if (status === 'uploading') {
    return <UploadProgress percent={percent} processingLabel="Saving…" />;
  }
  return (
    <>
      <StateField source="status" choices={STATUS_CHOICES} />
      {status === 'failed' && (
        <Typography
          variant="caption"
          component="div"
          color="error"
          sx={{ mt: 0.5, overflowWrap: 'anywhere' }}
        >
          {errorMessage}
        </Typography>
      )}
    </>
  );
}

export function UploadTable({ uploads, hasProductColumn }) {
  const { retryUploads, removeUploads } = useUploadQueue();

  function renderActions(upload) {
    const isFailed = upload.status === 'failed';
    // The server stores a file that it has received in full, even if the request is then aborted.
    const isCancelable =
      upload.status === 'queued' || (upload.status === 'uploading' && upload.percent < 100);
    return (
      <Stack direction="row" sx={{ justifyContent: 'flex-end' }}>
        {isFailed && (
          <Button size="small" onClick={() => retryUploads([upload])}>
            Retry
          </Button>
        )}
        {(isFailed || isCancelable) && (
          <Button size="small" onClick={() => removeUploads([upload])}>
            {isFailed ? 'Dismiss' : 'Cancel'}
          </Button>
        )}
      </Stack>
    );
  }

  return (
    <LocalTable
      rows={STATUS_CHOICES.flatMap(({ id }) => uploads.filter(({ status }) => status === id))}
    >
      <DataTable.Col label="File">
        <FileNameField />
      </DataTable.Col>
      {hasProductColumn && <DataTable.Col label="Product" render={renderProductLink} />}
      <DataTable.Col label="Type" sx={{ width: 110 }}>
        <SelectField source="kind" choices={FILE_KIND_CHOICES} />
      </DataTable.Col>
      <DataTable.Col label="Upload" sx={{ width: 250 }} render={renderStatus} />
      <DataTable.Col sx={{ width: 160 }} render={renderActions} />
    </LocalTable>
  );
}

/** Shows the uploads of `product` that have not completed. */
export function ProductUploadTable({ product: { materialNumber } }) {
  const uploads = useUploads().filter(
    ({ product, status }) => product?.materialNumber === materialNumber && status !== 'completed',
  );
  return uploads.length > 0 && <UploadTable uploads={uploads} />;
}
