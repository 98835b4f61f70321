import { Alert } from '@mui/material';
import { BooleanInput, FormDataConsumer, required, SelectInput, TextInput } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { IntegerInput } from '../../../components/IntegerInput';
import { STATUS_CHOICES } from '../../../components/StatusField';

const VERIFICATION_WARNING =
  'This grants Gold and verifies the company. It then gets customer requests and the consumers’ contact details.';
const REVOCATION_WARNING =
  'This ends the company’s verification. If it reaches Gold again, it waits for a new one.';

/** Returns whether adding `delta` verifies the company (`implied`), can do so (`optional`), or neither. */
function getVerificationMode({ isVerified, status, points, thresholds }, delta) {
  if (isVerified || typeof delta !== 'number') {
    return null;
  }
  if (delta >= thresholds.goldMinPoints) {
    return 'implied';
  }
  return status !== 'Gold' && points + delta >= thresholds.goldMinPoints ? 'optional' : null;
}

function getCorrectionWarning({ isVerified, status }, newStatus) {
  if (newStatus === 'Gold') {
    return !isVerified && VERIFICATION_WARNING;
  }
  return Boolean(newStatus) && isVerified && status === 'Gold' && REVOCATION_WARNING;
}

function Warning({ text }) {
  return (
    text && (
      <Alert severity="warning" sx={{ my: 1 }}>
        {text}
      </Alert>
    )
  );
}

export function AdjustPointsButton({ companyPath, statusSummary }) {
  function sendAdjustment({ verifyCompany, ...adjustment }) {
    const isOptional = getVerificationMode(statusSummary, adjustment.delta) === 'optional';
    const body = isOptional ? { ...adjustment, verifyCompany } : adjustment;
    return httpClient.post(`${companyPath}/points-adjustments`, body);
  }

  function renderVerification({ formData }) {
    const mode = getVerificationMode(statusSummary, formData.delta);
    return mode === 'optional' ? (
      <BooleanInput
        source="verifyCompany"
        label="Also verify the company"
        helperText="This makes it Gold. It gets customer requests only once it is verified."
      />
    ) : (
      <Warning text={mode === 'implied' && VERIFICATION_WARNING} />
    );
  }

  return (
    <ActionButton
      label="Adjust points"
      title="Adjust points"
      message="The owners are notified. A deduction does not lower this year’s status."
      successMessage="Points adjusted"
      onSubmit={sendAdjustment}
    >
      <IntegerInput
        source="delta"
        label="Points to add"
        helperText="A negative number deducts points."
        validate={required()}
      />
      <TextInput
        source="reason"
        label="Reason"
        helperText="The company sees this in its points history."
        validate={required()}
      />
      <FormDataConsumer>{renderVerification}</FormDataConsumer>
    </ActionButton>
  );
}

export function CorrectStatusButton({ companyPath, statusSummary }) {
  return (
    <ActionButton
      label="Correct status"
      title="Correct status"
      message="Replaces the status that the company holds until 31 December, for example after points were credited by mistake. Its users are notified."
      successMessage="Status corrected"
      onSubmit={(values) => httpClient.post(`${companyPath}/status-corrections`, values)}
    >
      <SelectInput
        source="status"
        label="New status"
        choices={STATUS_CHOICES}
        validate={required()}
      />
      <FormDataConsumer>
        {({ formData }) => <Warning text={getCorrectionWarning(statusSummary, formData.status)} />}
      </FormDataConsumer>
    </ActionButton>
  );
}
