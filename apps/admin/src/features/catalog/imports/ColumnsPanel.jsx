import { Box, Typography } from '@mui/material';
import { DownloadButton } from '../../../components/DownloadButton';
import { Panel } from '../../../components/Panel';

function ColumnNote({ header, isRequired, children }) {
  return (
    <Box sx={{ mb: 1.5 }}>
      <Typography component="dt" variant="body2">
        <strong>{header}</strong>
        {isRequired && ' (required)'}
      </Typography>
      <Typography component="dd" variant="body2" color="text.secondary">
        {children}
      </Typography>
    </Box>
  );
}

export function ColumnsPanel({ kind }) {
  const valueFields = kind.fields.filter(({ isFile }) => !isFile);
  const fileHeaders = kind.fields.filter(({ isFile }) => isFile).map(({ id }) => id);
  const templateButton = (
    <DownloadButton
      label="Template"
      path={`/imports/${kind.id}/template`}
      fileName={`${kind.id}-template`}
      extension="csv"
    />
  );

  return (
    <Panel title="Columns" actions={templateButton}>
      <Box component="dl" sx={{ m: 0 }}>
        {valueFields.map(({ id, isRequired, note }) => (
          <ColumnNote key={id} header={id} isRequired={isRequired}>
            {note}
          </ColumnNote>
        ))}
        {fileHeaders.length > 0 && (
          <ColumnNote header={fileHeaders.join(', ')}>
            URLs or file names, several with semicolons.
          </ColumnNote>
        )}
        {kind.hasSpecs && (
          <ColumnNote header="spec:<label>">
            One column for each specification, such as spec:Flow rate.
          </ColumnNote>
        )}
      </Box>
      <Typography
        variant="body2"
        color="text.secondary"
        sx={{ pt: 1.5, borderTop: 1, borderColor: 'divider' }}
      >
        Your file can keep its own headers: you assign them after choosing it. An import adds and
        updates records, and deletes none. An empty cell or a missing column keeps the stored value.
      </Typography>
    </Panel>
  );
}
