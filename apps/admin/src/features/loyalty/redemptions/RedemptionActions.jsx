import { Stack } from '@mui/material';
import { TextInput, useRecordContext } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';

export function RedemptionActions() {
  const { id, state, rewardTitle, companyName, costPoints } = useRecordContext();
  if (state !== 'requested') {
    return null;
  }

  function resolveRedemption(newState, { note }) {
    return httpClient.patch(`/redemptions/${id}`, { state: newState, note });
  }

  return (
    <Stack direction="row" spacing={1} sx={{ justifyContent: 'flex-end' }}>
      <ActionButton
        label="Fulfill"
        title="Mark as fulfilled?"
        message={`${companyName} is notified that “${rewardTitle}” is on its way.`}
        successMessage="Redemption fulfilled"
        onSubmit={(values) => resolveRedemption('fulfilled', values)}
      >
        <TextInput
          source="note"
          label="Note to the company"
          helperText="For example a tracking number."
          multiline
        />
      </ActionButton>
      <ActionButton
        label="Cancel"
        variant="text"
        color="error"
        title="Cancel this redemption?"
        message={`${companyName} gets back the ${costPoints} points for “${rewardTitle}”.`}
        confirmLabel="Cancel and refund"
        successMessage="Redemption cancelled"
        onSubmit={(values) => resolveRedemption('cancelled', values)}
      >
        <TextInput
          source="note"
          label="Reason"
          helperText="The company sees this in the app."
          multiline
        />
      </ActionButton>
    </Stack>
  );
}
