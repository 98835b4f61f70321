import { required, TextInput } from 'react-admin';
import { CreatePage, EditPage } from '../../../components/FormPages';

function ProductLineInputs() {
  return (
    <>
      <TextInput source="name" validate={required()} />
      <TextInput
        source="description"
        multiline
        helperText="What a certification for this line covers."
      />
    </>
  );
}

export function ProductLineCreate() {
  return (
    <CreatePage title="New product line">
      <ProductLineInputs />
    </CreatePage>
  );
}

export function ProductLineEdit() {
  return (
    <EditPage isDeletable>
      <ProductLineInputs />
    </EditPage>
  );
}
