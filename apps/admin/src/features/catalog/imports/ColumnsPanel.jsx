import { Box, Typography } from '@mui/material';
import { DownloadButton } from '../../../components/DownloadButton';
import { Panel } from '../../../components/Panel';
import { REQUIRED_COLUMN_COUNT } from './importKinds';

export function ColumnsPanel({ kind: { id, columns } }) {
  const templateButton = (
    <DownloadButton label="Template" path={`/imports/${id}/template`} fileName={`${id}-template`} />
  );
  return (
    <Panel title="Columns" actions={templateButton}>
      <Box component="dl" sx={{ m: 0 }}>
        {Object.entries(columns).map(([name, description], index) => (
          <Box key={name} sx={{ mb: 1.5 }}>
            <Typography component="dt" variant="body2">
              <strong>{name}</strong>
              {index < REQUIRED_COLUMN_COUNT && ' (required)'}
            </Typography>
            <Typography component="dd" variant="body2" color="text.secondary">
              {description}
            </Typography>
          </Box>
        ))}
      </Box>
      <Typography
        variant="body2"
        color="text.secondary"
        sx={{ pt: 1.5, borderTop: 1, borderColor: 'divider' }}
      >
        An import adds and updates, and never deletes. An empty cell or a missing column keeps the
        stored value. In a spreadsheet, format number columns as text to keep leading zeros.
      </Typography>
    </Panel>
  );
}
