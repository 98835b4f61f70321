import { MenuItem, TextField } from '@mui/material';

export const DEFAULT_ENCODING = 'utf-8';

const ENCODING_NAMES = {
  [DEFAULT_ENCODING]: 'Unicode (UTF-8)',
  'windows-1252': 'Western European (Windows-1252)',
  'iso-8859-15': 'Western European (ISO-8859-15)',
  macintosh: 'Western European (Mac)',
  'windows-1250': 'Central European (Windows-1250)',
  'utf-16le': 'Unicode (UTF-16)',
};

export function EncodingSelect({ value, disabled, onChange }) {
  return (
    <TextField
      select
      label="Encoding"
      helperText="Excel’s plain CSV format is usually Windows-1252."
      value={value}
      disabled={disabled}
      onChange={({ target }) => onChange(target.value)}
      sx={{ maxWidth: 360 }}
    >
      {Object.entries(ENCODING_NAMES).map(([encoding, name]) => (
        <MenuItem key={encoding} value={encoding}>
          {name}
        </MenuItem>
      ))}
    </TextField>
  );
}
