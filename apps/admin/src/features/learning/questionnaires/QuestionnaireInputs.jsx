import { Stack } from '@mui/material';
import { minValue, required, TextInput } from 'react-admin';
import { IntegerInput } from '../../../components/IntegerInput';
import { PublicationInput } from '../../../components/Publication';
import { QuestionListInput } from './QuestionListInput';

/** The inputs of a quiz or survey. `children` are further settings beside the points. */
export function QuestionnaireInputs({ children, ...questionListProps }) {
  return (
    <>
      <TextInput source="title" validate={required()} />
      <TextInput source="description" label="Introduction" multiline />
      <Stack direction={{ md: 'row' }} sx={{ width: '100%', columnGap: 2, '& > *': { flex: 1 } }}>
        <IntegerInput
          source="points"
          helperText="Each user earns them once."
          validate={[required(), minValue(0)]}
        />
        {children}
      </Stack>
      <QuestionListInput {...questionListProps} />
      <PublicationInput />
    </>
  );
}
