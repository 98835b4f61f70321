import { Alert, Box, Button, Stack } from '@mui/material';
import { useState } from 'react';
import { MarkerCanvas } from './MarkerCanvas';
import { PositionList } from './PositionList';

function findUnmarkedPosition(positions, markers) {
  return positions.find(({ position }) => !markers.some((marker) => marker.position === position))
    ?.position;
}

function getInstruction(selectedMarker, position) {
  if (selectedMarker) {
    return `Drag marker ${selectedMarker.position}, click where it belongs, or use the arrow keys.`;
  }
  return position
    ? `Click on the drawing to place position ${position}.`
    : 'Click a marker to move or remove it, or a position to place it.';
}

/** A selection is the `position` that the next click places, or the `markerIndex` that it moves. */
export function MarkersInput({ drawing, positions, markers, onChange }) {
  const [selection, setSelection] = useState({
    position: findUnmarkedPosition(positions, markers),
  });
  const selectedMarker = markers[selection.markerIndex];

  function moveMarker(index, point) {
    onChange(markers.with(index, { ...markers[index], ...point }));
  }

  function removeMarker(index) {
    onChange(markers.toSpliced(index, 1));
    setSelection({});
  }

  function addMarker(marker) {
    const index = positions.findIndex(({ position }) => position === marker.position);
    onChange([...markers, marker]);
    setSelection({ position: findUnmarkedPosition(positions.slice(index + 1), markers) });
  }

  function handlePointClick(point) {
    if (selectedMarker) {
      moveMarker(selection.markerIndex, point);
    } else if (selection.position) {
      addMarker({ position: selection.position, ...point });
    }
  }

  return (
    <Box sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr) 320px', gap: 2.5 }}>
      <MarkerCanvas
        drawing={drawing}
        markers={markers}
        selectedIndex={selection.markerIndex}
        onPointClick={handlePointClick}
        onSelect={(markerIndex) => setSelection({ markerIndex })}
        onMove={moveMarker}
        onRemove={removeMarker}
      />
      <Stack spacing={1}>
        <Alert severity="info" role="status">
          {positions.length > 0
            ? getInstruction(selectedMarker, selection.position)
            : 'First give the parts their position numbers under Spare parts.'}
        </Alert>
        <Button
          variant="outlined"
          color="error"
          disabled={!selectedMarker}
          onClick={() => removeMarker(selection.markerIndex)}
        >
          Remove marker
        </Button>
        <PositionList
          positions={positions}
          markers={markers}
          selectedPosition={selectedMarker?.position ?? selection.position}
          onSelect={(position) => setSelection({ position })}
        />
      </Stack>
    </Box>
  );
}
