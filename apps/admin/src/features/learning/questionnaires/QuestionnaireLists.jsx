import { DataTable } from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
import { PublicationField, publicationFilter } from '../../../components/Publication';
import { productLineFilter } from '../product-lines/productLineFilter';

const QUIZ_FILTERS = [publicationFilter, productLineFilter];

function getRowPage(id, resource, { attemptCount }) {
  return attemptCount > 0 ? 'show' : 'edit';
}

function QuestionnaireList({ attemptsLabel, children, ...listProps }) {
  return (
    <ListPage
      sort={{ field: 'publishedAt', order: 'DESC' }}
      searchLabel="Title"
      rowClick={getRowPage}
      {...listProps}
    >
      <DataTable.Col source="title" />
      {children}
      <DataTable.NumberCol source="questionCount" label="Questions" />
      <DataTable.NumberCol source="points" />
      <DataTable.NumberCol source="attemptCount" label={attemptsLabel} />
      <DataTable.Col label="Publication">
        <PublicationField />
      </DataTable.Col>
      <DataTable.Col source="publishedAt" label="Visible from" field={TimestampField} />
    </ListPage>
  );
}

export function QuizList() {
  return (
    <QuestionnaireList
      filters={QUIZ_FILTERS}
      attemptsLabel="Attempts"
      createLabel="New quiz"
      emptyMessage="No quizzes yet."
    >
      <DataTable.Col source="productLine" label="Product line" />
    </QuestionnaireList>
  );
}

export function SurveyList() {
  return (
    <QuestionnaireList
      filters={[publicationFilter]}
      attemptsLabel="Responses"
      createLabel="New survey"
      emptyMessage="No surveys yet."
    />
  );
}
