import UploadIcon from '@mui/icons-material/CloudUploadOutlined';
import { Button, Stack, Typography } from '@mui/material';
import { useDropzone } from 'react-dropzone';
import { tones } from '../theme';

const ZONE_STYLE = {
  p: 2.5,
  gap: 2,
  alignItems: 'center',
  border: '2px dashed',
  borderColor: 'divider',
  borderRadius: '12px',
  bgcolor: 'background.default',
};
const ACTIVE_STYLE = { borderColor: 'primary.main', bgcolor: tones.primary.backgroundColor };

/** Calls `onSelect` with the array of dropped or chosen files. */
export function FileDropzone({ title, hint, buttonLabel, multiple = true, disabled, onSelect }) {
  const { getRootProps, getInputProps, isDragActive, open } = useDropzone({
    multiple,
    disabled,
    noClick: true,
    noKeyboard: true,
    onDropAccepted: (files) => onSelect(files),
  });

  return (
    <Stack direction="row" sx={[ZONE_STYLE, isDragActive && ACTIVE_STYLE]} {...getRootProps()}>
      <input {...getInputProps({ 'aria-label': buttonLabel })} />
      <UploadIcon color="primary" fontSize="large" />
      <Stack sx={{ flex: 1, overflowWrap: 'anywhere' }}>
        <Typography sx={{ fontWeight: 600 }}>{title}</Typography>
        <Typography variant="body2" color="text.secondary">
          {hint}
        </Typography>
      </Stack>
      <Button variant="outlined" disabled={disabled} onClick={open}>
        {buttonLabel}
      </Button>
    </Stack>
  );
}
