import { FormHelperText, Stack } from '@mui/material';
import { required, SelectInput, TextInput } from 'react-admin';
import { CreatePage, EditPage } from '../../../components/FormPages';
import { IntegerInput } from '../../../components/IntegerInput';
import { PublicationInput } from '../../../components/Publication';
import { RecordImageEditor } from '../../../components/RecordImage';
import { STATUS_CHOICES } from '../../../components/StatusField';

function RewardInputs() {
  return (
    <>
      <TextInput source="title" validate={required()} />
      <TextInput source="description" multiline minRows={3} />
      <Stack direction="row" sx={{ width: '100%', gap: 2 }}>
        <IntegerInput source="costPoints" label="Cost in points" validate={required()} />
        <SelectInput
          source="minStatus"
          label="Minimum status"
          choices={STATUS_CHOICES}
          validate={required()}
        />
      </Stack>
      <PublicationInput />
    </>
  );
}

export function RewardCreate() {
  return (
    <CreatePage title="New reward" defaultValues={{ minStatus: 'Bronze' }} redirect="edit">
      <RewardInputs />
      <FormHelperText>You can add a picture after saving.</FormHelperText>
    </CreatePage>
  );
}

export function RewardEdit() {
  return (
    <EditPage isDeletable>
      <RecordImageEditor />
      <RewardInputs />
    </EditPage>
  );
}
