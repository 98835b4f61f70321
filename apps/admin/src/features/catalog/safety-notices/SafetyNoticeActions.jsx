import DuplicateIcon from '@mui/icons-material/ContentCopyOutlined';
import {
  CreateButton,
  DeleteWithConfirmButton,
  EditButton,
  required,
  TextInput,
} from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { ImpactSummary } from './ImpactSummary';

function DraftActions({ notice }) {
  return (
    <>
      <DeleteWithConfirmButton
        confirmTitle="Delete this draft?"
        confirmContent={<>{notice.title}</>}
      />
      <EditButton />
      <ActionButton
        label="Publish"
        variant="contained"
        title="Publish this notice?"
        message="It appears on the product in the app at once. Affected companies are notified in the app and by e-mail, also if they record an installation later."
        confirmLabel="Publish notice"
        successMessage="Notice published"
        onSubmit={() => httpClient.post(`/safety-notices/${notice.id}/publish`)}
      >
        <ImpactSummary notice={notice} />
      </ActionButton>
    </>
  );
}

function PublishedActions({ notice }) {
  return (
    <>
      <EditButton label="Correct" />
      <ActionButton
        label="Withdraw"
        color="error"
        title="Withdraw this notice?"
        message="It disappears from the product, and the notified companies are told that it no longer applies. This cannot be undone."
        confirmLabel="Withdraw notice"
        successMessage="Notice withdrawn"
        onSubmit={(values) => httpClient.post(`/safety-notices/${notice.id}/withdraw`, values)}
      >
        <TextInput
          source="reason"
          helperText="The companies see this."
          validate={required()}
          multiline
        />
      </ActionButton>
    </>
  );
}

export function SafetyNoticeActions({ notice }) {
  const { state, title, description, instructions, producedFrom, producedUntil } = notice;

  return (
    <>
      <CreateButton
        label="Copy for another product"
        icon={<DuplicateIcon />}
        state={{ record: { title, description, instructions, producedFrom, producedUntil } }}
      />
      {state === 'draft' && <DraftActions notice={notice} />}
      {state === 'published' && <PublishedActions notice={notice} />}
    </>
  );
}
