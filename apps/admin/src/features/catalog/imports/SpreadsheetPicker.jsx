import { Stack } from '@mui/material';
import { FileDropzone } from '../../../components/FileDropzone';
import { formatFileSize } from '../../../formatters';
import { DEFAULT_ENCODING, EncodingSelect } from './EncodingSelect';
import { UploadState } from './UploadState';
import { isWorkbook } from './useSpreadsheetUpload';

/** Calls `onChange({file, encoding})`, which must start `upload`. A new file resets the encoding. */
export function SpreadsheetPicker({ title, hint, upload, disabled, onChange }) {
  const { file, encoding } = upload.variables ?? {};

  return (
    <Stack spacing={2.5}>
      <FileDropzone
        title={file?.name ?? title}
        hint={file ? formatFileSize(file.size) : hint}
        buttonLabel={file ? 'Choose another file' : 'Choose file'}
        multiple={false}
        disabled={disabled}
        onSelect={([newFile]) => onChange({ file: newFile, encoding: DEFAULT_ENCODING })}
      />
      {file && !isWorkbook(file) && (
        <EncodingSelect
          value={encoding}
          disabled={disabled}
          onChange={(newEncoding) => onChange({ file, encoding: newEncoding })}
        />
      )}
      <UploadState
        upload={upload}
        processingLabel="Reading the file…"
        onRetry={() => onChange({ file, encoding })}
      />
    </Stack>
  );
}
