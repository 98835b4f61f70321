import { Alert } from '@mui/material';
import {
  BooleanInput,
  RadioButtonGroupInput,
  required,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { CreatePage, EditPage } from '../../../components/FormPages';
import { useCurrentAdministrator } from '../../../hooks/useStaffRole';
import { STAFF_ROLE_CHOICES } from './roleChoices';

function RoleInput() {
  return (
    <RadioButtonGroupInput
      source="role"
      choices={STAFF_ROLE_CHOICES}
      optionText={({ name, description }) => `${name}: ${description}`}
      row={false}
    />
  );
}

function OwnAccessConfirmation() {
  const { id } = useRecordContext();
  const { data: currentAdministrator } = useCurrentAdministrator();
  const [active, role] = useWatch({ name: ['active', 'role'] });

  if (id !== currentAdministrator?.id || (active && role === 'administrator')) {
    return null;
  }
  return (
    <Alert severity="warning" sx={{ mt: 2, width: '100%' }}>
      This is your own account. Only another administrator can undo this change.
      <BooleanInput
        source="isOwnAccessChangeConfirmed"
        label="Give up my access"
        validate={(isConfirmed) => (isConfirmed ? undefined : 'Confirm this to save')}
        shouldUnregister
      />
    </Alert>
  );
}

export function AdministratorCreate() {
  return (
    <CreatePage title="New administrator" defaultValues={{ role: 'administrator' }}>
      <TextInput source="name" validate={required()} />
      <TextInput
        source="email"
        label="E-mail address"
        helperText="Sign-in codes go to this address."
        validate={required()}
      />
      <RoleInput />
    </CreatePage>
  );
}

export function AdministratorEdit() {
  return (
    <EditPage>
      <TextInput source="name" validate={required()} />
      <TextInput source="email" label="E-mail address" readOnly />
      <RoleInput />
      <BooleanInput
        source="active"
        label="May sign in"
        helperText="Switching this off signs the administrator out at once."
      />
      <OwnAccessConfirmation />
    </EditPage>
  );
}
