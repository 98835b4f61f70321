import { Chip, List, ListItemButton, ListItemText, Typography } from '@mui/material';
import { tones } from '../../../../theme';

function MarkerCountChip({ markerCount }) {
  if (markerCount === 0) {
    return <Chip size="small" label="Not placed" sx={tones.warning} />;
  }
  const label = markerCount === 1 ? 'Placed' : `Placed ${markerCount}×`;
  return <Chip size="small" label={label} sx={tones.success} />;
}

export function PositionList({ positions, markers, selectedPosition, onSelect }) {
  return (
    <List dense component="div" sx={{ maxHeight: 560, overflowY: 'auto' }}>
      {positions.map(({ position, partNames }) => (
        <ListItemButton
          key={position}
          selected={position === selectedPosition}
          aria-pressed={position === selectedPosition}
          onClick={() => onSelect(position)}
          sx={{ gap: 1, px: 1.5, borderRadius: 1 }}
        >
          <Typography sx={{ minWidth: 24, fontWeight: 700 }}>{position}</Typography>
          <ListItemText primary={partNames[0]} secondary={partNames.slice(1).join('; ')} />
          <MarkerCountChip
            markerCount={markers.filter((marker) => marker.position === position).length}
          />
        </ListItemButton>
      ))}
    </List>
  );
}
