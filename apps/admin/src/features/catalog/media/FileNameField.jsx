import { Box, Typography } from '@mui/material';
import { useRecordContext } from 'react-admin';
import { formatFileSize } from '../../../formatters';
import { WebmWarning } from './WebmWarning';

export function FileNameField() {
  const { file } = useRecordContext();
  return (
    <Box sx={{ overflowWrap: 'anywhere' }}>
      {file.name}
      <Typography variant="caption" component="div" color="text.secondary">
        {formatFileSize(file.size)}
      </Typography>
      <WebmWarning fileName={file.name} />
    </Box>
  );
}
