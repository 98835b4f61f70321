import { FormHelperText } from '@mui/material';
import { required, TextInput } from 'react-admin';
import { CreatePage, EditPage } from '../../../components/FormPages';
import { IdentifierInput } from '../products/IdentifierInput';
import { SparePartInput } from './SparePartReferences';

function SparePartInputs() {
  return (
    <>
      <IdentifierInput source="partNumber" />
      <TextInput source="name" validate={required()} />
      <SparePartInput
        source="successorPartNumber"
        label="Successor"
        helperText="With a successor, the app shows this part as discontinued and offers the new one."
      />
    </>
  );
}

export function SparePartCreate() {
  return (
    <CreatePage title="New spare part" redirect="show">
      <SparePartInputs />
      <FormHelperText>You can add a picture and the products it fits after saving.</FormHelperText>
    </CreatePage>
  );
}

export function SparePartEdit() {
  return (
    <EditPage isDeletable redirect="show">
      <SparePartInputs />
    </EditPage>
  );
}
