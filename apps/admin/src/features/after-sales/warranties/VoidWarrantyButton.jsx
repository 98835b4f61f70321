import { required, TextInput, useRecordContext } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';

export function VoidWarrantyButton() {
  const { id, state, serial, companyName, consumerName } = useRecordContext();
  if (state === 'voided') {
    return null;
  }

  const mailNote = consumerName ? ` ${consumerName} is told by e-mail.` : '';
  return (
    <ActionButton
      label="Void"
      color="error"
      title="Void this extension?"
      message={`${serial} can then be extended again, and no longer counts towards the yearly limit of ${companyName}.${mailNote} This cannot be undone.`}
      confirmLabel="Void extension"
      successMessage="Extension voided"
      onSubmit={(values) => httpClient.post(`/warranty-extensions/${id}/void`, values)}
    >
      <TextInput
        source="reason"
        helperText="The company sees this in the app. The consumer does not."
        validate={required()}
        multiline
      />
    </ActionButton>
  );
}
