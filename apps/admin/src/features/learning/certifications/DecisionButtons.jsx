import { Stack } from '@mui/material';
import { TextInput, useRecordContext } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { LANGUAGE_NAMES } from '../../../components/LanguageField';

export function DecisionButtons() {
  const { id, state, userName, userLanguage, productLine } = useRecordContext();
  if (state !== 'applied') {
    return null;
  }

  function submitDecision(decision) {
    return httpClient.patch(`/certifications/${id}`, decision);
  }

  return (
    <Stack direction="row" spacing={1} sx={{ justifyContent: 'flex-end' }}>
      <ActionButton
        label="Approve"
        title="Approve this application?"
        message={`${userName} gets a certificate for “${productLine}”, valid for two years from today. This cannot be undone.`}
        successMessage="Application approved"
        onSubmit={() => submitDecision({ state: 'approved' })}
      />
      <ActionButton
        label="Reject"
        variant="text"
        color="error"
        title="Reject this application?"
        message={`${userName} sees your reason, and can apply for “${productLine}” again.`}
        successMessage="Application rejected"
        onSubmit={({ reason }) => submitDecision({ state: 'rejected', reason })}
      >
        <TextInput
          source="reason"
          helperText={`${userName} uses the app in ${LANGUAGE_NAMES[userLanguage]}.`}
          isRequired
          multiline
          minRows={3}
        />
      </ActionButton>
    </Stack>
  );
}
