import { Alert, Stack } from '@mui/material';
import { DataTable, FunctionField, Labeled, TextField } from 'react-admin';
import { CompanyLinkField } from '../../../components/CompanyLinkField';
import { CalendarDateField, TimestampField } from '../../../components/DateFields';
import { DetailPage } from '../../../components/DetailPage';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { RelatedTable } from '../../../components/RelatedTable';
import { RoleGate } from '../../../components/RoleGate';
import { StateField } from '../../../components/StateField';
import { formatProduct, ProductLink } from '../products/ProductReferences';
import { ImpactSummary } from './ImpactSummary';
import { formatProductionRange, NOTICE_STATE_CHOICES } from './noticeFormats';
import { SafetyNoticeActions } from './SafetyNoticeActions';

const PARAGRAPH_STYLE = { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere', maxWidth: 760 };

// A background job notifies the companies, so rows keep arriving after the page has loaded.
const DELIVERY_QUERY_OPTIONS = { refetchInterval: 3000 };

function renderProductLink(notice) {
  return <ProductLink materialNumber={notice.materialNumber}>{formatProduct(notice)}</ProductLink>;
}

function NoticePanel({ notice }) {
  return (
    <Panel title="Notice" actions={<SafetyNoticeActions notice={notice} />}>
      <Stack spacing={2}>
        <FieldGrid>
          <StateField source="state" choices={NOTICE_STATE_CHOICES} />
          <FunctionField label="Product" render={renderProductLink} />
          <FunctionField label="Production dates" render={formatProductionRange} />
          {notice.publishedAt && <TimestampField source="publishedAt" label="Published" />}
          {notice.correctedAt && <TimestampField source="correctedAt" label="Last corrected" />}
          {notice.withdrawnAt && <TimestampField source="withdrawnAt" label="Withdrawn" />}
        </FieldGrid>
        <Labeled label="What can happen">
          <TextField source="description" sx={PARAGRAPH_STYLE} />
        </Labeled>
        <Labeled label="What to do">
          <TextField source="instructions" sx={PARAGRAPH_STYLE} />
        </Labeled>
        {notice.state !== 'withdrawn' && <ImpactSummary notice={notice} />}
      </Stack>
    </Panel>
  );
}

function DeliveriesPanel({ notice }) {
  return (
    <Panel title="Notified companies">
      <RelatedTable
        reference="safety-notice-deliveries"
        target="noticeId"
        sort={{ field: 'companyName', order: 'ASC' }}
        queryOptions={notice.state === 'published' ? DELIVERY_QUERY_OPTIONS : undefined}
        searchLabel="Company or serial number"
        emptyMessage="No company has been notified."
      >
        <DataTable.Col source="companyName" label="Company" field={CompanyLinkField} />
        <DataTable.Col
          source="serial"
          label="Serial number"
          render={({ serial }) => serial ?? 'None'}
        />
        <DataTable.Col source="productionDate">
          <CalendarDateField source="productionDate" emptyText="Unknown" />
        </DataTable.Col>
        <DataTable.Col source="notifiedAt" label="Notified" field={TimestampField} />
      </RelatedTable>
    </Panel>
  );
}

export function SafetyNoticeDetail() {
  return (
    <DetailPage>
      {(notice) => (
        <>
          {notice.state === 'draft' && (
            <Alert severity="warning">
              Installers do not see this notice until you publish it.
            </Alert>
          )}
          {notice.state === 'withdrawn' && (
            <Alert severity="info">Reason for withdrawal: {notice.withdrawalReason}</Alert>
          )}
          <NoticePanel notice={notice} />
          {notice.state !== 'draft' && (
            <RoleGate staffRole="administrator">
              <DeliveriesPanel notice={notice} />
            </RoleGate>
          )}
        </>
      )}
    </DetailPage>
  );
}
