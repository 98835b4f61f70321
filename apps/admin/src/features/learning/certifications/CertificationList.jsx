import { DataTable, SelectInput } from 'react-admin';
import { CaptionedCell } from '../../../components/CaptionedCell';
import { CalendarDateField, TimestampField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
import { StateField } from '../../../components/StateField';
import { productLineFilter } from '../product-lines/productLineFilter';
import { STATE_CHOICES } from './certificationChoices';
import { DecisionButtons } from './DecisionButtons';

const FILTERS = [
  <SelectInput key="state" source="state" choices={STATE_CHOICES} emptyText="All" alwaysOn />,
  productLineFilter,
];

function renderInstaller({ userName, companyName, isUserActive }) {
  return (
    <CaptionedCell caption={isUserActive ? companyName : 'No active account'}>
      {userName}
    </CaptionedCell>
  );
}

function renderQuizResult({ quizResult }) {
  return quizResult ? (
    <CaptionedCell caption={quizResult.title}>Passed with {quizResult.scorePct}%</CaptionedCell>
  ) : (
    'No quiz required'
  );
}

export function CertificationList() {
  return (
    <ListPage
      sort={{ field: 'appliedAt', order: 'ASC' }}
      searchLabel="Installer, company or number"
      filters={FILTERS}
      filterDefaultValues={{ state: 'applied' }}
      emptyMessage="Nobody has applied yet. Installers can apply for each product line."
      rowClick="show"
    >
      <DataTable.Col source="appliedAt" label="Applied" field={TimestampField} />
      <DataTable.Col source="userName" label="Installer" render={renderInstaller} />
      <DataTable.Col source="productLine" />
      <DataTable.Col label="Quiz result" render={renderQuizResult} />
      <DataTable.Col source="state">
        <StateField source="state" choices={STATE_CHOICES} />
      </DataTable.Col>
      <DataTable.Col source="validUntil" field={CalendarDateField} />
      <DataTable.Col>
        <DecisionButtons />
      </DataTable.Col>
    </ListPage>
  );
}
