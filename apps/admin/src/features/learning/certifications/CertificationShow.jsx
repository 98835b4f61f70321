import PdfIcon from '@mui/icons-material/PictureAsPdfOutlined';
import { Alert, Button, Typography } from '@mui/material';
import { DataTable, EmailField, FunctionField, Link, TextField } from 'react-admin';
import { CompanyLinkField } from '../../../components/CompanyLinkField';
import { CalendarDateField, TimestampField } from '../../../components/DateFields';
import { DetailPage } from '../../../components/DetailPage';
import { FieldGrid } from '../../../components/FieldGrid';
import { LanguageField } from '../../../components/LanguageField';
import { Panel } from '../../../components/Panel';
import { RelatedTable } from '../../../components/RelatedTable';
import { StateField } from '../../../components/StateField';
import { STATE_CHOICES } from './certificationChoices';
import { DecisionButtons } from './DecisionButtons';

function ApplicationPanel({ certification: { certificateUrl, decidedAt, validUntil, reason } }) {
  const actions = certificateUrl ? (
    <Button
      size="small"
      href={certificateUrl}
      target="_blank"
      rel="noreferrer"
      startIcon={<PdfIcon />}
    >
      Open certificate
    </Button>
  ) : (
    <DecisionButtons />
  );

  return (
    <Panel title="Application" actions={actions}>
      <FieldGrid>
        <StateField source="state" choices={STATE_CHOICES} />
        <TextField source="productLine" />
        <TimestampField source="appliedAt" label="Applied" />
        {decidedAt && <TimestampField source="decidedAt" label="Decided" />}
        {validUntil && <TextField source="number" label="Certificate number" />}
        {validUntil && <CalendarDateField source="validUntil" />}
      </FieldGrid>
      {reason && (
        <Alert severity="error" sx={{ mt: 2, whiteSpace: 'pre-line' }}>
          {reason}
        </Alert>
      )}
    </Panel>
  );
}

function QuizResultPanel({ quizResult }) {
  return (
    <Panel title="Quiz result">
      {quizResult ? (
        <FieldGrid>
          <FunctionField
            label="Quiz"
            render={() => <Link to={`/quizzes/${quizResult.quizId}/show`}>{quizResult.title}</Link>}
          />
          <FunctionField label="Score" render={() => `${quizResult.scorePct}%`} />
          <TimestampField source="quizResult.at" label="Passed" />
        </FieldGrid>
      ) : (
        <Typography color="text.secondary">This application required no quiz.</Typography>
      )}
    </Panel>
  );
}

function InstallerPanel() {
  return (
    <Panel title="Installer">
      <FieldGrid>
        <TextField source="userName" label="Name" />
        <CompanyLinkField label="Company" />
        <EmailField source="userEmail" label="E-mail address" />
        <LanguageField source="userLanguage" label="Language" />
      </FieldGrid>
    </Panel>
  );
}

function HistoryPanel({ userName }) {
  return (
    <Panel title={`All applications by ${userName}`}>
      <RelatedTable
        reference="certifications"
        source="userId"
        target="userId"
        sort={{ field: 'appliedAt', order: 'DESC' }}
        rowClick="show"
      >
        <DataTable.Col source="appliedAt" label="Applied" field={TimestampField} />
        <DataTable.Col source="productLine" />
        <DataTable.Col source="state">
          <StateField source="state" choices={STATE_CHOICES} />
        </DataTable.Col>
        <DataTable.Col source="validUntil" field={CalendarDateField} />
        <DataTable.Col source="reason" disableSort sx={{ maxWidth: 360 }} />
      </RelatedTable>
    </Panel>
  );
}

export function CertificationShow() {
  return (
    <DetailPage hasSignedUrls>
      {(certification) => (
        <>
          {!certification.isUserActive && (
            <Alert severity="warning">
              {certification.userName} no longer has an active account, and will not be notified of
              a decision.
            </Alert>
          )}
          <ApplicationPanel certification={certification} />
          <QuizResultPanel quizResult={certification.quizResult} />
          <InstallerPanel />
          <HistoryPanel userName={certification.userName} />
        </>
      )}
    </DetailPage>
  );
}
