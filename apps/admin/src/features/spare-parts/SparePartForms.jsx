import { FormHelperText } from '@mui/material';
import { required, TextInput } from 'react-admin';
import { CreatePage, EditPage } from '../../components/FormPages';
import { SparePartInput } from './SparePartReferences';

function SparePartInputs({ isNew }) {
  return (
    <>
      <TextInput
        source="partNumber"
        helperText="Cannot be changed once saved."
        readOnly={!isNew}
        validate={required()}
      />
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
      <SparePartInputs isNew />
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
