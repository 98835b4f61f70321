import { Box } from '@mui/material';
import { useRecordContext } from 'react-admin';
import { formatPeriod, joinAdjacentPlacements } from './periods';

/** One line for each placement of the fit, so that neighboring columns line up. */
function PlacementLines({ formatLine }) {
  return joinAdjacentPlacements(useRecordContext().placements).map((placement, index) => (
    <Box key={index} sx={{ whiteSpace: 'nowrap' }}>
      {formatLine(placement)}
    </Box>
  ));
}

export function PositionsField() {
  return <PlacementLines formatLine={({ position }) => position ?? '–'} />;
}

export function PeriodsField() {
  return <PlacementLines formatLine={formatPeriod} />;
}
