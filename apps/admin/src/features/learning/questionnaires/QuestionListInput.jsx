import AddIcon from '@mui/icons-material/Add';
import DeleteIcon from '@mui/icons-material/DeleteOutlined';
import { Alert, Button, Stack } from '@mui/material';
import { required, TextInput, useRecordContext } from 'react-admin';
import { useFieldArray } from 'react-hook-form';
import { EditorIconButton } from '../../../components/EditorIconButton';
import { MoveButtons } from '../../../components/MoveButtons';
import { Panel } from '../../../components/Panel';

const MAX_QUESTION_COUNT = 50;

function QuestionActions({ index, questions: { fields, move, remove } }) {
  return (
    <>
      <MoveButtons index={index} itemCount={fields.length} onMove={move} />
      <EditorIconButton
        label="Remove question"
        icon={DeleteIcon}
        disabled={fields.length === 1}
        onClick={() => remove(index)}
      />
    </>
  );
}

/** Edits `questions`. `AnswerInputs` receives a question's `source`, and `readOnly`. */
export function QuestionListInput({ emptyQuestion, AnswerInputs }) {
  const questions = useFieldArray({ name: 'questions' });
  const readOnly = useRecordContext()?.attemptCount > 0;

  return (
    <Stack spacing={2} sx={{ width: '100%', my: 2 }}>
      {readOnly && (
        <Alert severity="info">
          These questions have been answered and can no longer be changed. To revise them, choose
          Duplicate on the results page.
        </Alert>
      )}
      {questions.fields.map(({ id }, index) => (
        <Panel
          key={id}
          title={`Question ${index + 1}`}
          actions={!readOnly && <QuestionActions index={index} questions={questions} />}
        >
          <TextInput
            source={`questions.${index}.text`}
            label="Question text"
            multiline
            readOnly={readOnly}
            validate={required()}
          />
          <AnswerInputs source={`questions.${index}`} readOnly={readOnly} />
        </Panel>
      ))}
      {!readOnly && (
        <Button
          variant="outlined"
          startIcon={<AddIcon />}
          disabled={questions.fields.length >= MAX_QUESTION_COUNT}
          onClick={() => questions.append(emptyQuestion)}
        >
          Add question
        </Button>
      )}
    </Stack>
  );
}
