import RemoveIcon from '@mui/icons-material/Close';
import { Alert, Box, Button, LinearProgress, Stack, Typography } from '@mui/material';
import { DataTable } from 'react-admin';
import { EditorIconButton } from '../../../components/EditorIconButton';
import { FileDropzone } from '../../../components/FileDropzone';
import { LocalTable } from '../../../components/LocalTable';
import { formatCount, formatNumber } from '../../../formatters';
import { DraftKindInput, DraftProductsInput, DraftTitleInput } from './DraftInputs';
import { FileNameField } from './FileNameField';
import { isDraftComplete, useFileDrafts } from './useFileDrafts';

const TABLE_STYLE = {
  '& table.RaDataTable-table': { tableLayout: 'fixed' },
  contain: 'inline-size',
  '& .MuiTableCell-root': { px: 1, py: 1, verticalAlign: 'top' },
  '& .MuiInputBase-root': { fontSize: 14, minHeight: 40 },
};

/** Takes files, and shows what each will become before its upload. `product` is optional. */
export function FileSelection({ product, hint }) {
  const { drafts, matching, updateDraft, removeDraft, clearDrafts, uploadCompleteDrafts } =
    useFileDrafts(product);
  const completeCount = drafts.filter(isDraftComplete).length;

  function renderRemoveButton({ id }) {
    return <EditorIconButton label="Leave out" icon={RemoveIcon} onClick={() => removeDraft(id)} />;
  }

  return (
    <Stack spacing={2}>
      <FileDropzone
        title="Drop files or a folder here"
        hint={hint}
        buttonLabel="Choose files"
        disabled={matching.isPending}
        onSelect={matching.mutate}
      />
      {matching.isPending && <LinearProgress aria-label="Reading the file names" />}
      {matching.error && <Alert severity="error">{matching.error.message}</Alert>}
      {drafts.length > 0 && (
        <>
          <Stack direction="row" sx={{ gap: 1, alignItems: 'center' }}>
            <Typography role="status" sx={{ flex: 1 }}>
              {formatNumber(completeCount)} of {formatCount(drafts.length, 'file')} ready to upload.
              {completeCount < drafts.length && ' Complete the marked fields of the others.'}
            </Typography>
            <Button onClick={clearDrafts}>Clear list</Button>
            <Button
              variant="contained"
              disabled={completeCount === 0}
              onClick={uploadCompleteDrafts}
            >
              Upload {formatCount(completeCount, 'file')}
            </Button>
          </Stack>
          <Box sx={TABLE_STYLE}>
            <LocalTable rows={drafts}>
              <DataTable.Col label="File">
                <FileNameField />
              </DataTable.Col>
              {!product && (
                <DataTable.Col label="Products" sx={{ width: '37%' }}>
                  <DraftProductsInput onChange={updateDraft} />
                </DataTable.Col>
              )}
              <DataTable.Col label="Type" sx={{ width: 146 }}>
                <DraftKindInput onChange={updateDraft} />
              </DataTable.Col>
              <DataTable.Col label="Title in the app">
                <DraftTitleInput onChange={updateDraft} />
              </DataTable.Col>
              <DataTable.Col sx={{ width: 52 }} render={renderRemoveButton} />
            </LocalTable>
          </Box>
        </>
      )}
    </Stack>
  );
}
