import AddIcon from '@mui/icons-material/Add';
import { Stack } from '@mui/material';
import { required, TextInput, useRecordContext } from 'react-admin';
import { getRecordPath } from '../../../api/dataProvider';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { ProductInput } from '../products/ProductReferences';
import { SparePartInput } from './SparePartReferences';

function getFitPath({ partNumber, materialNumber }) {
  return getRecordPath('spare-parts', partNumber) + getRecordPath('products', materialNumber);
}

function saveFit(fit) {
  return httpClient.put(getFitPath(fit), { position: fit.position });
}

function PositionInput() {
  return <TextInput source="position" helperText="The part’s number in the exploded drawing." />;
}

/** Takes either `materialNumber` or `partNumber`, and asks for the other. */
export function AddFitButton({ materialNumber, partNumber }) {
  return (
    <ActionButton
      label={partNumber ? 'Add product' : 'Add spare part'}
      icon={<AddIcon />}
      title={partNumber ? 'Which product does it fit?' : 'Which spare part fits?'}
      confirmLabel="Add"
      successMessage="Added"
      defaultValues={{ materialNumber, partNumber }}
      onSubmit={saveFit}
    >
      {partNumber ? (
        <ProductInput source="materialNumber" label="Product" validate={required()} />
      ) : (
        <SparePartInput source="partNumber" label="Spare part" validate={required()} />
      )}
      <PositionInput />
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
        title="Change position"
        message={`${fit.partName} in ${fit.productName}`}
        confirmLabel="Save"
        successMessage="Saved"
        defaultValues={fit}
        onSubmit={saveFit}
      >
        <PositionInput />
      </ActionButton>
      <ActionButton
        label="Remove"
        variant="text"
        color="error"
        title="Remove the part from this product?"
        message={`The app will no longer list ${fit.partName} for ${fit.productName}. Both stay in the catalog.`}
        successMessage="Removed"
        onSubmit={() => httpClient.delete(getFitPath(fit))}
      />
    </Stack>
  );
}
