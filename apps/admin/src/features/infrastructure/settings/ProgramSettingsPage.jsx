import { Stack } from '@mui/material';
import { TextInput } from 'react-admin';
import { SettingsPage } from '../../../components/SettingsPage';

const LEGAL_LINK_HINT = 'Linked from Register and Profile in the app. Hidden while empty.';

export function ProgramSettingsPage() {
  return (
    <SettingsPage path="/program-settings" title="Program settings">
      <Stack spacing={2} sx={{ width: '100%' }}>
        <TextInput
          source="servicePhone"
          label="Service phone number"
          helperText="With its country code. The app hides “Call service” while this is empty."
        />
        <TextInput
          source="serviceEmail"
          label="Service e-mail address"
          helperText="Told about each new message in a ticket."
        />
        <TextInput
          source="appDownloadUrl"
          label="App download link"
          helperText="Added to the invites that owners share. Use a page that leads to both app stores."
        />
        <TextInput
          source="privacyNoticeUrl"
          label="Privacy notice link"
          helperText={LEGAL_LINK_HINT}
        />
        <TextInput source="termsUrl" label="Terms link" helperText={LEGAL_LINK_HINT} />
        <TextInput source="imprintUrl" label="Imprint link" helperText={LEGAL_LINK_HINT} />
        <TextInput
          source="guarantorAddress"
          label="Guarantor’s address"
          helperText="Printed on warranty certificates."
          multiline
        />
        <TextInput
          source="warrantyTerms"
          helperText="Printed on warranty certificates."
          multiline
          minRows={4}
        />
      </Stack>
    </SettingsPage>
  );
}
