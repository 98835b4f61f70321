import { BooleanInput, required, TextInput } from 'react-admin';
import { CreatePage, EditPage } from '../../../components/FormPages';

export function AdministratorCreate() {
  return (
    <CreatePage title="New administrator">
      <TextInput source="name" validate={required()} />
      <TextInput
        source="email"
        label="E-mail address"
        helperText="Sign-in codes go to this address."
        validate={required()}
      />
    </CreatePage>
  );
}

export function AdministratorEdit() {
  return (
    <EditPage>
      <TextInput source="name" validate={required()} />
      <TextInput source="email" label="E-mail address" readOnly />
      <BooleanInput
        source="active"
        label="May sign in"
        helperText="Switching this off signs the administrator out at once."
      />
    </EditPage>
  );
}
