import { Box } from '@mui/material';
import { Children } from 'react';
import { Labeled } from 'react-admin';

const GRID_STYLE = {
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fill, minmax(210px, 1fr))',
  gap: 2,
  justifyItems: 'start',
  overflowWrap: 'anywhere',
  '& .MuiChip-root': { alignSelf: 'start' },
};

/** Lays react-admin fields out in a grid, each under its label. */
export function FieldGrid({ children }) {
  return (
    <Box sx={GRID_STYLE}>
      {Children.map(children, (field) => field && <Labeled>{field}</Labeled>)}
    </Box>
  );
}
