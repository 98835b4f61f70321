import { Box, ButtonBase, Stack, ToggleButton, ToggleButtonGroup } from '@mui/material';
import { useRef, useState } from 'react';

const ZOOM_FACTORS = [1, 2, 4];
const KEY_STEP = 0.005;
const DIRECTIONS_BY_KEY = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};
const MARKER_STYLE = {
  position: 'absolute',
  transform: 'translate(-50%, -50%)',
  minWidth: 34,
  height: 34,
  px: 0.75,
  border: 2,
  borderColor: 'primary.main',
  borderRadius: '17px',
  typography: 'button',
  whiteSpace: 'nowrap',
  cursor: 'grab',
  touchAction: 'none',
  color: 'primary.main',
  bgcolor: 'background.paper',
  '&[aria-pressed=true]': { color: 'primary.contrastText', bgcolor: 'primary.main' },
};

function createPoint(...coordinates) {
  const [x, y] = coordinates.map((coordinate) => Math.min(Math.max(coordinate, 0), 1));
  return { x, y };
}

function MarkerHandle({ marker, isSelected, getEventPoint, onSelect, onMove, onRemove }) {
  const dragOffsetRef = useRef(null);

  function startDrag(event) {
    const { x, y } = getEventPoint(event);
    dragOffsetRef.current = { x: marker.x - x, y: marker.y - y };
    event.currentTarget.setPointerCapture(event.pointerId);
    onSelect();
  }

  function continueDrag(event) {
    if (event.currentTarget.hasPointerCapture(event.pointerId)) {
      const { x, y } = getEventPoint(event);
      onMove(createPoint(x + dragOffsetRef.current.x, y + dragOffsetRef.current.y));
    }
  }

  function handleKeyDown(event) {
    const direction = DIRECTIONS_BY_KEY[event.key];
    if (direction) {
      event.preventDefault();
      onMove(createPoint(marker.x + direction[0] * KEY_STEP, marker.y + direction[1] * KEY_STEP));
    } else if (['Delete', 'Backspace'].includes(event.key)) {
      onRemove();
      // The next marker takes over this element, and must not receive a repeated key.
      event.currentTarget.blur();
    }
  }

  return (
    <ButtonBase
      disableRipple
      aria-label={`Marker ${marker.position}`}
      aria-pressed={isSelected}
      onFocus={onSelect}
      onPointerDown={startDrag}
      onPointerMove={continueDrag}
      onKeyDown={handleKeyDown}
      style={{ left: `${marker.x * 100}%`, top: `${marker.y * 100}%` }}
      sx={MARKER_STYLE}
    >
      {marker.position}
    </ButtonBase>
  );
}

/** Points are `{x, y}` in fractions of the drawing's size. Marker callbacks receive its index. */
export function MarkerCanvas({
  drawing,
  markers,
  selectedIndex,
  onPointClick,
  onSelect,
  onMove,
  onRemove,
}) {
  const imageRef = useRef(null);
  const [zoomFactor, setZoomFactor] = useState(ZOOM_FACTORS[0]);

  function getEventPoint({ clientX, clientY }) {
    const { left, top, width, height } = imageRef.current.getBoundingClientRect();
    return createPoint((clientX - left) / width, (clientY - top) / height);
  }

  return (
    <Stack spacing={1}>
      <Box
        sx={{
          maxHeight: zoomFactor > 1 ? '85vh' : 'none',
          overflow: 'auto',
          p: 2.25,
          border: 1,
          borderColor: 'divider',
          borderRadius: 1,
        }}
      >
        <Box sx={{ position: 'relative', width: `${zoomFactor * 100}%` }}>
          <Box
            component="img"
            ref={imageRef}
            src={drawing.url}
            alt={drawing.title}
            draggable={false}
            onClick={(event) => onPointClick(getEventPoint(event))}
            sx={{ display: 'block', width: '100%', cursor: 'crosshair', userSelect: 'none' }}
          />
          {markers.map((marker, index) => (
            <MarkerHandle
              key={index}
              marker={marker}
              isSelected={index === selectedIndex}
              getEventPoint={getEventPoint}
              onSelect={() => onSelect(index)}
              onMove={(point) => onMove(index, point)}
              onRemove={() => onRemove(index)}
            />
          ))}
        </Box>
      </Box>
      <ToggleButtonGroup
        exclusive
        size="small"
        aria-label="Zoom"
        value={zoomFactor}
        onChange={(event, factor) => setZoomFactor(factor ?? zoomFactor)}
      >
        {ZOOM_FACTORS.map((factor) => (
          <ToggleButton key={factor} value={factor}>{`${factor * 100}%`}</ToggleButton>
        ))}
      </ToggleButtonGroup>
    </Stack>
  );
}
