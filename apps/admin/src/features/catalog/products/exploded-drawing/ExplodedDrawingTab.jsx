import { Alert, Stack } from '@mui/material';
import { Form, required, SaveButton, SelectInput } from 'react-admin';
import { getRecordPath } from '../../../../api/dataProvider';
import { QueryResult } from '../../../../components/QueryResult';
import { useSingletonRecord } from '../../../../hooks/useSingletonRecord';
import { MarkersInput } from './MarkersInput';

/** Leaves out the markers whose position has lost its spare parts, as the app does. */
function createFormRecord({ mediaAssetId, markers, drawings, positions }) {
  return {
    mediaAssetId: mediaAssetId ?? drawings[0].id,
    markers: markers.filter((marker) =>
      positions.some(({ position }) => position === marker.position),
    ),
  };
}

function ExplodedDrawingForm({ explodedDrawing, onSubmit }) {
  const { drawings, positions } = explodedDrawing;

  if (drawings.length === 0) {
    return (
      <Alert severity="info">
        First upload the exploded drawing under Files, as a PNG, JPEG or WebP of the type Drawing.
      </Alert>
    );
  }
  if (positions.length === 0) {
    return (
      <Alert severity="info">First give the parts their position numbers under Spare parts.</Alert>
    );
  }
  return (
    <Form
      record={createFormRecord(explodedDrawing)}
      onSubmit={onSubmit}
      disableInvalidFormNotification
      warnWhenUnsavedChanges
    >
      <Stack direction="row" sx={{ mb: 1, alignItems: 'center', justifyContent: 'space-between' }}>
        <SelectInput
          source="mediaAssetId"
          label="Drawing"
          choices={drawings}
          optionText="title"
          translateChoice={false}
          validate={required()}
          helperText={false}
          sx={{ maxWidth: 360 }}
        />
        <SaveButton />
      </Stack>
      <MarkersInput drawings={drawings} positions={positions} />
    </Form>
  );
}

export function ExplodedDrawingTab({ product }) {
  const { query, saveValues } = useSingletonRecord(
    `${getRecordPath('products', product.id)}/exploded-drawing`,
  );

  return (
    <QueryResult query={query}>
      {(data) => <ExplodedDrawingForm explodedDrawing={data} onSubmit={saveValues} />}
    </QueryResult>
  );
}
