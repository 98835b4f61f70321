import {
  Box,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';

const CODE_STYLE = {
  my: 1.5,
  p: 1.5,
  borderRadius: '10px',
  bgcolor: 'background.default',
  fontSize: 13,
  whiteSpace: 'pre-wrap',
  overflowWrap: 'anywhere',
  userSelect: 'all',
};

export function NewKeyDialog({ token, onClose }) {
  const command = [
    'curl --fail-with-body -H "Authorization: Bearer $IMPORT_KEY"',
    '-F file=@products.csv',
    `"${window.location.origin}/admin/imports/products?mappingId=$MAPPING_ID"`,
  ].join(' \\\n  ');

  return (
    <Dialog open fullWidth>
      <DialogTitle>Copy the key now</DialogTitle>
      <DialogContent>
        <DialogContentText>It is shown only this once. Keep it like a password.</DialogContentText>
        <Box component="pre" sx={CODE_STYLE}>
          {token}
        </Box>
        <DialogContentText>A script imports a file like this:</DialogContentText>
        <Box component="pre" sx={CODE_STYLE}>
          {command}
        </Box>
      </DialogContent>
      <DialogActions>
        <Button variant="contained" onClick={onClose}>
          Done
        </Button>
      </DialogActions>
    </Dialog>
  );
}
