import { FormHelperText, Radio } from '@mui/material';
import { maxValue, minValue, required, SelectInput, TextInput, useGetList } from 'react-admin';
import { useController } from 'react-hook-form';
import { CreatePage, EditPage } from '../../../components/FormPages';
import { IntegerInput } from '../../../components/IntegerInput';
import { OptionListInput } from './OptionListInput';
import { QuestionnaireInputs } from './QuestionnaireInputs';

const EMPTY_QUESTION = { text: '', options: ['', ''], correctIndex: null, explanation: '' };
const DEFAULT_VALUES = { points: 20, passMark: 80, questions: [EMPTY_QUESTION] };
const PRODUCT_LINE_QUERY = {
  pagination: { page: 1, perPage: 100 },
  sort: { field: 'name', order: 'ASC' },
};

function AnswerInputs({ source, readOnly }) {
  const { field, fieldState } = useController({
    name: `${source}.correctIndex`,
    rules: { validate: (value) => Number.isInteger(value) || 'Mark the correct answer' },
  });

  function updateCorrectIndex(removedIndex) {
    if (field.value === removedIndex) {
      field.onChange(null);
    } else if (field.value > removedIndex) {
      field.onChange(field.value - 1);
    }
  }

  function renderRadio(index) {
    return (
      <Radio
        name={field.name}
        color="success"
        title="Correct answer"
        checked={field.value === index}
        disabled={readOnly}
        onChange={() => field.onChange(index)}
        slotProps={{ input: { 'aria-label': `Answer ${index + 1} is correct` } }}
        sx={{ mt: 0.875 }}
      />
    );
  }

  return (
    <>
      <OptionListInput
        source={`${source}.options`}
        readOnly={readOnly}
        renderMarker={renderRadio}
        onRemove={updateCorrectIndex}
      />
      <FormHelperText error={fieldState.invalid} sx={{ mb: 1 }}>
        {fieldState.error?.message ?? 'The marked answer is the correct one.'}
      </FormHelperText>
      <TextInput
        source={`${source}.explanation`}
        label="Explanation"
        helperText="Shown with the correct answer once the quiz is passed."
        multiline
        readOnly={readOnly}
      />
    </>
  );
}

function QuizInputs() {
  const productLines = useGetList('product-lines', PRODUCT_LINE_QUERY);

  return (
    <QuestionnaireInputs emptyQuestion={EMPTY_QUESTION} AnswerInputs={AnswerInputs}>
      <IntegerInput
        source="passMark"
        label="Pass mark (%)"
        validate={[required(), minValue(0), maxValue(100)]}
      />
      <SelectInput
        source="productLine"
        label="Product line"
        choices={productLines.data ?? []}
        isPending={productLines.isPending}
        optionValue="name"
        translateChoice={false}
        emptyText="None"
        helperText="Its certification then needs a pass."
      />
    </QuestionnaireInputs>
  );
}

export function QuizCreate() {
  return (
    <CreatePage title="New quiz" defaultValues={DEFAULT_VALUES}>
      <QuizInputs />
    </CreatePage>
  );
}

export function QuizEdit() {
  return (
    <EditPage isDeletable>
      <QuizInputs />
    </EditPage>
  );
}
