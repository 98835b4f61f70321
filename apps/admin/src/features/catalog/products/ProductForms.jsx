import { FormHelperText, Stack } from '@mui/material';
import { required, TextInput } from 'react-admin';
import { CreatePage, EditPage } from '../../../components/FormPages';
import { CategoryInput } from './CategoryInput';
import { IdentifierInput } from './IdentifierInput';
import { addSpecRows, SpecificationsInput } from './SpecificationsInput';

const DEFAULT_VALUES = { specRows: [] };

function ProductInputs() {
  return (
    <>
      <Stack direction="row" sx={{ width: '100%', gap: 2 }}>
        <IdentifierInput source="materialNumber" />
        <TextInput source="ean" label="EAN" helperText="The barcode on the package." />
      </Stack>
      <TextInput source="name" validate={required()} />
      <Stack direction="row" sx={{ width: '100%', gap: 2 }}>
        <TextInput source="series" />
        <TextInput source="finish" />
        <TextInput source="modelNumber" helperText="The same for each finish of a model." />
      </Stack>
      <CategoryInput source="category" helperText="Choose one, or type a new one." freeSolo />
      <SpecificationsInput />
    </>
  );
}

export function ProductCreate() {
  return (
    <CreatePage title="New product" defaultValues={DEFAULT_VALUES} redirect="show">
      <ProductInputs />
      <FormHelperText>You can add pictures, files and spare parts after saving.</FormHelperText>
    </CreatePage>
  );
}

export function ProductEdit() {
  return (
    <EditPage isDeletable redirect="show" queryOptions={{ select: addSpecRows }}>
      <ProductInputs />
    </EditPage>
  );
}
