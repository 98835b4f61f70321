import { Typography } from '@mui/material';
import { DataTable } from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { RelatedTable } from '../../../components/RelatedTable';
import { useRoleCheck } from '../../../hooks/useStaffRole';
import { AnswerChart } from './AnswerChart';
import { ResultsPage } from './ResultsPage';

function TextAnswers({ questionIndex }) {
  const hasRole = useRoleCheck();
  if (!hasRole('administrator')) {
    return (
      <Typography color="text.secondary">
        Written answers can hold personal data. Only administrators see them.
      </Typography>
    );
  }
  return (
    <RelatedTable
      reference="survey-text-answers"
      target="surveyId"
      filter={{ questionIndex }}
      sort={{ field: 'at', order: 'DESC' }}
      emptyMessage="Everyone has skipped this question so far."
    >
      <DataTable.Col
        source="text"
        label="Answer"
        disableSort
        sx={{ width: '100%', whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
      />
      <DataTable.Col source="at" label="Sent" field={TimestampField} />
    </RelatedTable>
  );
}

function ScaleAnswers({ question: { answerCounts, minLabel, maxLabel }, attemptCount }) {
  const valueSum = answerCounts.reduce((sum, { count }, index) => sum + count * (index + 1), 0);
  const meanings = { 1: minLabel, 5: maxLabel };
  const labelledCounts = answerCounts.map(({ label, count }) => ({
    label: meanings[label] ? `${meanings[label]} – ${label}` : label,
    count,
  }));

  return (
    <>
      <Typography color="text.secondary">
        Average: {(valueSum / attemptCount).toFixed(1)} of 5
      </Typography>
      <AnswerChart answerCounts={labelledCounts} totalCount={attemptCount} />
    </>
  );
}

function listFigures({ attemptCount }) {
  return [{ label: 'Responses', value: attemptCount.toLocaleString('en-GB') }];
}

function renderAnswers(question, attemptCount, questionIndex) {
  if (question.type === 'text') {
    return <TextAnswers questionIndex={questionIndex} />;
  }
  if (question.type === 'scale') {
    return <ScaleAnswers question={question} attemptCount={attemptCount} />;
  }
  return <AnswerChart answerCounts={question.answerCounts} totalCount={attemptCount} />;
}

export function SurveyResults() {
  return <ResultsPage resource="surveys" listFigures={listFigures} renderAnswers={renderAnswers} />;
}
