import { Link, Stack } from '@mui/material';
import { DataTable, required, SelectField, SelectInput, TextInput } from 'react-admin';
import { getRecordPath } from '../../../../api/dataProvider';
import { httpClient } from '../../../../api/httpClient';
import { ActionButton } from '../../../../components/ActionButton';
import { LocalTable } from '../../../../components/LocalTable';
import { MoveButtons } from '../../../../components/MoveButtons';
import { formatFileSize } from '../../../../formatters';
import { MEDIA_KIND_CHOICES } from '../../media/fileKinds';
import { FileSelection } from '../../media/FileSelection';
import { ProductUploadTable } from '../../media/UploadTable';
import { WebmWarning } from '../../media/WebmWarning';
import { useFileOrder } from './useFileOrder';

function renderFileLink({ url, title }) {
  return (
    <>
      <Link href={url} target="_blank" rel="noreferrer" sx={{ overflowWrap: 'anywhere' }}>
        {title}
      </Link>
      <WebmWarning fileName={url} />
    </>
  );
}

function describeDeletion(markerCount) {
  return markerCount > 0
    ? 'It disappears from the app, and its markers are deleted too. This cannot be undone.'
    : 'It disappears from the app. This cannot be undone.';
}

function renderKind({ isExplodedDrawing }) {
  return isExplodedDrawing ? (
    'Exploded drawing'
  ) : (
    <SelectField source="kind" choices={MEDIA_KIND_CHOICES} />
  );
}

function MediaActions({ asset: { title, kind, markerCount }, assetPath }) {
  return (
    <>
      <ActionButton
        label="Change"
        variant="text"
        title="Change title or type"
        confirmLabel="Save"
        successMessage="Saved"
        defaultValues={{ title, kind }}
        onSubmit={(values) => httpClient.patch(assetPath, values)}
      >
        <TextInput source="title" validate={required()} />
        <SelectInput
          source="kind"
          label="Type"
          choices={MEDIA_KIND_CHOICES}
          validate={required()}
        />
      </ActionButton>
      <ActionButton
        label="Delete"
        variant="text"
        color="error"
        title={`Delete “${title}”?`}
        message={describeDeletion(markerCount)}
        successMessage="File deleted"
        onSubmit={() => httpClient.delete(assetPath)}
      />
    </>
  );
}

export function FilesTab({ product }) {
  const { media } = product;
  const path = `${getRecordPath('products', product.id)}/media`;
  const moveProps = useFileOrder(path, media);

  function renderActions(asset) {
    return (
      <Stack direction="row" sx={{ alignItems: 'center', justifyContent: 'flex-end' }}>
        <MoveButtons index={media.findIndex(({ id }) => id === asset.id)} {...moveProps} />
        <MediaActions asset={asset} assetPath={`${path}/${asset.id}`} />
      </Stack>
    );
  }

  return (
    <>
      <FileSelection
        product={product}
        hint="Videos, drawings, BIM files and documents, up to 1 GB each."
      />
      <ProductUploadTable product={product} />
      {media.length > 0 && (
        <LocalTable rows={media}>
          <DataTable.Col label="Title" render={renderFileLink} />
          <DataTable.Col label="Type" render={renderKind} />
          <DataTable.Col label="Format" render={({ url }) => url.split('.').at(-1).toUpperCase()} />
          <DataTable.Col
            label="Size"
            align="right"
            render={({ sizeBytes }) => formatFileSize(sizeBytes)}
          />
          <DataTable.Col render={renderActions} />
        </LocalTable>
      )}
    </>
  );
}
