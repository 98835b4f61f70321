import { Alert, Box, FormControlLabel, MenuItem, Stack, Switch, TextField } from '@mui/material';
import { useState } from 'react';
import { Form, SaveButton, useInput } from 'react-admin';
import { getRecordPath } from '../../../../api/dataProvider';
import { httpClient } from '../../../../api/httpClient';
import { QueryResult } from '../../../../components/QueryResult';
import { useSingletonRecord } from '../../../../hooks/useSingletonRecord';
import { MarkersInput } from './MarkersInput';

// The form holds only the edited drawings, so that no refetch resets it.
const UNEDITED_RECORD = { edits: [] };

/** Leaves out the markers whose position has lost its spare parts, as the app does. */
function createEdit({ id, isExplodedDrawing, markers }, positions) {
  return {
    mediaAssetId: id,
    isExplodedDrawing,
    markers: markers.filter((marker) =>
      positions.some(({ position }) => position === marker.position),
    ),
  };
}

function DrawingInputs({ drawings, positions, drawing, onSelect }) {
  const { field, formState } = useInput({ source: 'edits' });
  const edit =
    field.value.find(({ mediaAssetId }) => mediaAssetId === drawing.id) ??
    createEdit(drawing, positions);

  function updateEdit(changes) {
    field.onChange([...field.value.filter((other) => other !== edit), { ...edit, ...changes }]);
  }

  return (
    <Box inert={formState.isSubmitting}>
      <Stack direction="row" sx={{ mb: 1, gap: 3, alignItems: 'center' }}>
        <TextField
          select
          label="Drawing"
          value={drawing.id}
          onChange={({ target }) => onSelect(target.value)}
          sx={{ maxWidth: 360 }}
        >
          {drawings.map(({ id, title }) => (
            <MenuItem key={id} value={id}>
              {title}
            </MenuItem>
          ))}
        </TextField>
        <FormControlLabel
          label="Show above the spare parts in the app"
          control={<Switch />}
          checked={edit.isExplodedDrawing}
          onChange={(event, isExplodedDrawing) => updateEdit({ isExplodedDrawing })}
          sx={{ flex: 1 }}
        />
        <SaveButton />
      </Stack>
      {!edit.isExplodedDrawing && edit.markers.length > 0 && (
        <Alert severity="warning" sx={{ mb: 2 }}>
          Saving deletes this drawing’s markers.
        </Alert>
      )}
      <MarkersInput
        key={drawing.id}
        drawing={drawing}
        positions={positions}
        markers={edit.markers}
        onChange={(markers) => updateEdit({ markers, isExplodedDrawing: true })}
      />
    </Box>
  );
}

function DrawingsForm({ data: { mediaAssetId, drawings, positions }, saveCount, onSubmit }) {
  const [selectedId, setSelectedId] = useState(
    mediaAssetId ?? drawings.find(({ isExplodedDrawing }) => isExplodedDrawing)?.id,
  );
  if (drawings.length === 0) {
    return (
      <Alert severity="info">
        First upload the exploded drawing under Files, as a PNG, JPEG or WebP of the type Drawing.
      </Alert>
    );
  }

  /** Returns no field errors: they name no input, and would block the next attempt. */
  async function submitEdits({ edits }) {
    await onSubmit(edits.filter((edit) => drawings.some(({ id }) => id === edit.mediaAssetId)));
  }

  return (
    <Form
      key={saveCount}
      record={UNEDITED_RECORD}
      onSubmit={submitEdits}
      disableInvalidFormNotification
      warnWhenUnsavedChanges
    >
      <DrawingInputs
        drawings={drawings}
        positions={positions}
        drawing={drawings.find(({ id }) => id === selectedId) ?? drawings[0]}
        onSelect={setSelectedId}
      />
    </Form>
  );
}

export function ExplodedDrawingTab({ product }) {
  const path = `${getRecordPath('products', product.id)}/exploded-drawing`;
  const { query, saveCount, saveValues } = useSingletonRecord(path, async (edits) => {
    for (const edit of edits) {
      await httpClient.put(path, edit);
    }
  });

  return (
    <QueryResult query={query}>
      {(data) => (
        <DrawingsForm key={path} data={data} saveCount={saveCount} onSubmit={saveValues} />
      )}
    </QueryResult>
  );
}
