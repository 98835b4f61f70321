import AddIcon from '@mui/icons-material/Add';
import { Stack } from '@mui/material';
import { required, useRecordContext } from 'react-admin';
import { getRecordPath } from '../../../api/dataProvider';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { formatProductName } from '../products/productNames';
import { ProductInput } from '../products/ProductReferences';
import { PlacementInput, PlacementListInput } from './PlacementInputs';
import { SparePartInput } from './SparePartReferences';

function getFitPath({ partNumber, materialNumber }) {
  return getRecordPath('spare-parts', partNumber) + getRecordPath('products', materialNumber);
}

function addPlacement({ partNumber, materialNumber, ...placement }) {
  return httpClient.post(`${getFitPath({ partNumber, materialNumber })}/placements`, placement);
}

/** Takes either `materialNumber` or `partNumber`, and asks for the other. */
export function AddFitButton({ materialNumber, partNumber }) {
  return (
    <ActionButton
      label={partNumber ? 'Add product' : 'Add spare part'}
      icon={<AddIcon />}
      title={partNumber ? 'Which product does it fit?' : 'Which spare part fits?'}
      confirmLabel="Add"
      maxWidth="sm"
      successMessage={({ isChanged }) => (isChanged ? 'Added' : 'It was listed already')}
      defaultValues={{ materialNumber, partNumber }}
      onSubmit={addPlacement}
    >
      {partNumber ? (
        <ProductInput source="materialNumber" label="Product" validate={required()} />
      ) : (
        <SparePartInput source="partNumber" label="Spare part" validate={required()} />
      )}
      <PlacementInput />
    </ActionButton>
  );
}

export function FitActions() {
  const fit = useRecordContext();
  return (
    <Stack direction="row" sx={{ gap: 1, justifyContent: 'flex-end' }}>
      <ActionButton
        label="Change position"
        variant="text"
        title="Change position and production dates"
        maxWidth="sm"
        message={`${fit.partName} in ${formatProductName(fit)}`}
        confirmLabel="Save"
        successMessage="Saved"
        defaultValues={{ placements: fit.placements }}
        onSubmit={(values) => httpClient.put(getFitPath(fit), values)}
      >
        <PlacementListInput />
      </ActionButton>
      <ActionButton
        label="Remove"
        variant="text"
        color="error"
        title="Remove the part from this product?"
        message={`The app will no longer list ${fit.partName} for ${formatProductName(fit)}. Both stay in the catalog.`}
        successMessage="Removed"
        onSubmit={() => httpClient.delete(getFitPath(fit))}
      />
    </Stack>
  );
}
