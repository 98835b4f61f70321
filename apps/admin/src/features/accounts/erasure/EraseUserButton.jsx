import { Alert } from '@mui/material';
import { useRecordContext } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';

export function EraseUserButton() {
  const { id, name, email, companyName, state, isLastOwner } = useRecordContext();
  if (state === 'erasing') {
    return null;
  }
  return (
    <ActionButton
      label="Erase"
      color="error"
      title={`Erase ${name}?`}
      message={`Erases the account ${email} with its scans, tickets, photos and answers. The company keeps its points. This cannot be undone.`}
      confirmLabel={isLastOwner ? 'Close company and erase' : 'Erase permanently'}
      successMessage="The user is being erased"
      onSubmit={() => httpClient.delete(`/users/${id}`, { params: { closeCompany: isLastOwner } })}
    >
      {isLastOwner && (
        <Alert severity="warning" sx={{ mb: 1 }}>
          {name} is the only owner, so this also closes {companyName} for all of its users. To keep
          it open, first make another user an owner on the company’s page.
        </Alert>
      )}
    </ActionButton>
  );
}
