import { Box, Button, Stack, Typography } from '@mui/material';
import { LinkBase, Title, useLocation } from 'react-admin';
import { Panel } from '../../../components/Panel';
import { formatCount } from '../../../formatters';
import { ColumnsPanel } from './ColumnsPanel';
import { IMPORT_KINDS } from './importKinds';
import { ImportResult } from './ImportResult';
import { ImportTabs } from './ImportTabs';
import { MappingPanel } from './mapping/MappingPanel';
import { SpreadsheetPicker } from './SpreadsheetPicker';
import { UploadState } from './UploadState';
import { useImport } from './useImport';
import { MAX_CSV_MEGABYTES, MAX_XLSX_MEGABYTES } from './useSpreadsheetUpload';

const FILE_HINT = `CSV up to ${MAX_CSV_MEGABYTES} MB, or XLSX up to ${MAX_XLSX_MEGABYTES} MB. You see a preview first.`;

function scrollIntoView(element) {
  element?.scrollIntoView({ block: 'nearest' });
}

function DryRunPanel({ kind, result, onConfirm }) {
  const changeCount = result.createdCount + result.updatedCount;
  const hasChanges = changeCount > 0 || result.drawingProductCount > 0;
  const importButton = hasChanges && (
    <Button variant="contained" onClick={onConfirm}>
      Import {changeCount > 0 ? formatCount(changeCount, kind.noun) : 'drawings'}
    </Button>
  );
  return (
    <Panel title="Preview" actions={importButton}>
      <Typography color="text.secondary" sx={{ mb: 2 }}>
        {hasChanges ? 'No row has been saved yet.' : 'This file would change nothing.'}
      </Typography>
      <ImportResult result={result} />
    </Panel>
  );
}

function RunPanel({ kind, importing, onConfirm }) {
  const { data: result, variables: request } = importing;
  if (!result) {
    return (
      <Panel title={request.dryRun ? 'Check of all rows' : 'Import'}>
        <UploadState
          upload={importing}
          processingLabel={request.dryRun ? 'Checking the rows…' : 'Importing…'}
          onRetry={() => importing.mutate(request)}
        />
      </Panel>
    );
  }
  if (result.isDryRun) {
    return <DryRunPanel kind={kind} result={result} onConfirm={onConfirm} />;
  }
  const listButtons = (
    <>
      {kind.fields.some(({ isFile }) => isFile) && (
        <Button component={LinkBase} to="/imported-files">
          Show files
        </Button>
      )}
      <Button variant="outlined" component={LinkBase} to={`/${kind.id}`}>
        Show {kind.name.toLowerCase()}
      </Button>
    </>
  );
  return (
    <Panel title="Import finished" actions={listButtons}>
      <Typography color="text.secondary" sx={{ mb: 2 }}>
        The changes are saved, and the app shows them now.
      </Typography>
      <ImportResult result={result} />
    </Panel>
  );
}

function ImportForm({ kind }) {
  const steps = useImport(kind);
  const { draft, sampling, importing } = steps;

  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: draft ? null : 'minmax(0, 1fr) 340px' },
        alignItems: 'start',
        gap: 2,
        // Keeps a wide table from widening the page.
        contain: 'inline-size',
      }}
    >
      <Stack spacing={2}>
        <Panel title={`Import ${kind.name.toLowerCase()}`}>
          <SpreadsheetPicker
            title="Drop a CSV or XLSX file here"
            hint={FILE_HINT}
            upload={sampling}
            disabled={steps.isPending}
            onChange={steps.readFile}
          />
        </Panel>
        {draft && sampling.data && (
          <MappingPanel
            kind={kind}
            sample={sampling.data}
            draft={draft}
            saving={steps.saving}
            disabled={steps.isPending}
            onChange={steps.changeDraft}
            onSave={steps.saveAndCheck}
          />
        )}
        {!importing.isIdle && (
          <Box key={importing.status} ref={scrollIntoView} sx={{ scrollMarginTop: 64 }}>
            <RunPanel kind={kind} importing={importing} onConfirm={steps.confirmImport} />
          </Box>
        )}
      </Stack>
      {!draft && <ColumnsPanel kind={kind} />}
    </Box>
  );
}

export function ImportPage() {
  const kindId = new URLSearchParams(useLocation().search).get('kind');
  const kind = IMPORT_KINDS.find(({ id }) => id === kindId) ?? IMPORT_KINDS[0];

  return (
    <>
      <Title title="Import" />
      <ImportTabs value={kind.id} />
      <ImportForm key={kind.id} kind={kind} />
    </>
  );
}
