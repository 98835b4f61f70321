import { Stack } from '@mui/material';
import { required, SelectInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { CreatePage, EditPage } from '../../../components/FormPages';
import { OptionListInput } from './OptionListInput';
import { QuestionnaireInputs } from './QuestionnaireInputs';

const EMPTY_QUESTION = { text: '', type: 'choice', options: ['', ''] };
const DEFAULT_VALUES = { points: 10, questions: [EMPTY_QUESTION] };
const TYPE_CHOICES = [
  { id: 'choice', name: 'Choice' },
  { id: 'scale', name: 'Scale from 1 to 5' },
  { id: 'text', name: 'Free text (may be skipped)' },
];

function AnswerInputs({ source, readOnly }) {
  const type = useWatch({ name: `${source}.type` });

  return (
    <>
      <SelectInput
        source={`${source}.type`}
        label="Type"
        choices={TYPE_CHOICES}
        readOnly={readOnly}
        validate={required()}
      />
      {type === 'choice' && <OptionListInput source={`${source}.options`} readOnly={readOnly} />}
      {type === 'scale' && (
        <Stack direction="row" sx={{ gap: 2 }}>
          <TextInput source={`${source}.minLabel`} label="Meaning of 1" readOnly={readOnly} />
          <TextInput source={`${source}.maxLabel`} label="Meaning of 5" readOnly={readOnly} />
        </Stack>
      )}
    </>
  );
}

export function SurveyCreate() {
  return (
    <CreatePage title="New survey" defaultValues={DEFAULT_VALUES}>
      <QuestionnaireInputs emptyQuestion={EMPTY_QUESTION} AnswerInputs={AnswerInputs} />
    </CreatePage>
  );
}

export function SurveyEdit() {
  return (
    <EditPage isDeletable>
      <QuestionnaireInputs emptyQuestion={EMPTY_QUESTION} AnswerInputs={AnswerInputs} />
    </EditPage>
  );
}
