import { DateInput, required, TextInput } from 'react-admin';
import { CreatePage, EditPage } from '../../components/FormPages';
import { ProductInput } from '../products/ProductReferences';

function SerialInputs({ isNew }) {
  return (
    <>
      <TextInput
        source="serial"
        label="Serial number"
        helperText="Stored in capitals, without spaces, dots and hyphens. Cannot be changed once saved."
        readOnly={!isNew}
        validate={required()}
      />
      <ProductInput source="materialNumber" label="Product" validate={required()} />
      <DateInput source="productionDate" sx={{ maxWidth: 260 }} />
    </>
  );
}

export function SerialCreate() {
  return (
    <CreatePage title="New serial number">
      <SerialInputs isNew />
    </CreatePage>
  );
}

export function SerialEdit() {
  return (
    <EditPage isDeletable>
      <SerialInputs />
    </EditPage>
  );
}
