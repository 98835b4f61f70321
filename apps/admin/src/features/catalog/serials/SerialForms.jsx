import { DateInput, required } from 'react-admin';
import { CreatePage, EditPage } from '../../../components/FormPages';
import { IdentifierInput } from '../products/IdentifierInput';
import { ProductInput } from '../products/ProductReferences';

function SerialInputs() {
  return (
    <>
      <IdentifierInput source="serial" label="Serial number" />
      <ProductInput source="materialNumber" label="Product" validate={required()} />
      <DateInput source="productionDate" sx={{ maxWidth: 260 }} />
    </>
  );
}

export function SerialCreate() {
  return (
    <CreatePage title="New serial number">
      <SerialInputs />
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
