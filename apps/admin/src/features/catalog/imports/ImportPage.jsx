import { Alert, Box, Button, Stack, Tab, Tabs } from '@mui/material';
import { useState } from 'react';
import { LinkBase, Title, useLocation } from 'react-admin';
import { FileDropzone } from '../../../components/FileDropzone';
import { Panel } from '../../../components/Panel';
import { UploadProgress } from '../../../components/UploadProgress';
import { formatFileSize } from '../../../formatters';
import { ColumnsPanel } from './ColumnsPanel';
import { DEFAULT_ENCODING, EncodingSelect } from './EncodingSelect';
import { IMPORT_KINDS } from './importKinds';
import { ImportResultPanel } from './ImportResultPanel';
import { isWorkbook, MAX_CSV_MEGABYTES, MAX_XLSX_MEGABYTES, useImport } from './useImport';

const FILE_HINT = `CSV up to ${MAX_CSV_MEGABYTES} MB, or XLSX up to ${MAX_XLSX_MEGABYTES} MB. You see a preview first.`;
const LAYOUT_STYLE = {
  display: 'grid',
  gridTemplateColumns: { lg: 'minmax(0, 1fr) 340px' },
  alignItems: 'start',
  gap: 2,
};

/** Runs a dry run after each change of file or encoding, and imports what it previewed. */
function ImportForm({ kind }) {
  const [encoding, setEncoding] = useState(DEFAULT_ENCODING);
  const {
    mutate: runImport,
    variables: request,
    data: result,
    error,
    isPending,
    percent,
  } = useImport(kind.id);
  const file = request?.file;
  const isRetryable = error?.status === 0 || error?.status >= 500;

  function changeEncoding(newEncoding) {
    setEncoding(newEncoding);
    if (file) {
      runImport({ file, encoding: newEncoding, dryRun: true });
    }
  }

  return (
    <Stack spacing={2}>
      <Panel title={`Import ${kind.name.toLowerCase()}`}>
        <Stack spacing={2.5}>
          <FileDropzone
            title={file?.name ?? 'Drop a CSV or XLSX file here'}
            hint={file ? formatFileSize(file.size) : FILE_HINT}
            buttonLabel={file ? 'Choose another file' : 'Choose file'}
            multiple={false}
            disabled={isPending}
            onSelect={([newFile]) => runImport({ file: newFile, encoding, dryRun: true })}
          />
          {!(file && isWorkbook(file)) && (
            <EncodingSelect value={encoding} disabled={isPending} onChange={changeEncoding} />
          )}
          {isPending && (
            <UploadProgress
              percent={percent}
              processingLabel={request.dryRun ? 'Checking the rows…' : 'Importing…'}
            />
          )}
          {error && (
            <Alert
              severity="error"
              action={
                isRetryable && (
                  <Button size="small" onClick={() => runImport(request)}>
                    Retry
                  </Button>
                )
              }
            >
              {error.message}
            </Alert>
          )}
        </Stack>
      </Panel>
      {result && (
        <ImportResultPanel
          kind={kind}
          result={result}
          onConfirm={() => runImport({ ...request, dryRun: false })}
        />
      )}
    </Stack>
  );
}

export function ImportPage() {
  const kindId = new URLSearchParams(useLocation().search).get('kind');
  const kind = IMPORT_KINDS.find(({ id }) => id === kindId) ?? IMPORT_KINDS[0];

  return (
    <>
      <Title title="Import" />
      <Tabs value={kind.id} aria-label="What to import" sx={{ mb: 2 }}>
        {IMPORT_KINDS.map(({ id, name }) => (
          <Tab key={id} value={id} label={name} component={LinkBase} to={`/imports?kind=${id}`} />
        ))}
      </Tabs>
      <Box sx={LAYOUT_STYLE}>
        <ImportForm key={kind.id} kind={kind} />
        <ColumnsPanel kind={kind} />
      </Box>
    </>
  );
}
