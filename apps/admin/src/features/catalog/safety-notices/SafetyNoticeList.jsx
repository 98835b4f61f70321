import { DataTable, SelectInput, TextField } from 'react-admin';
import { CaptionedCell } from '../../../components/CaptionedCell';
import { TimestampField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
import { StateField } from '../../../components/StateField';
import { formatProductName } from '../products/productNames';
import { formatProductionRange, NOTICE_STATE_CHOICES } from './noticeFormats';

const FILTERS = [
  <SelectInput
    key="state"
    source="state"
    choices={NOTICE_STATE_CHOICES}
    emptyText="All"
    alwaysOn
  />,
];

function renderProduct(notice) {
  return <CaptionedCell caption={notice.materialNumber}>{formatProductName(notice)}</CaptionedCell>;
}

export function SafetyNoticeList() {
  return (
    <ListPage
      sort={{ field: 'createdAt', order: 'DESC' }}
      searchLabel="Title, product or material number"
      filters={FILTERS}
      createLabel="New notice"
      emptyMessage="No safety notices. A notice warns of a product in the app, and notifies the companies that installed it."
    >
      <DataTable.Col source="title">
        <TextField source="title" sx={{ fontWeight: 600 }} />
      </DataTable.Col>
      <DataTable.Col source="productName" label="Product" render={renderProduct} />
      <DataTable.Col label="Production dates" render={formatProductionRange} />
      <DataTable.Col source="state">
        <StateField source="state" choices={NOTICE_STATE_CHOICES} />
      </DataTable.Col>
      <DataTable.Col source="publishedAt" label="Published" field={TimestampField} />
      <DataTable.NumberCol source="notifiedCompanyCount" label="Companies notified" disableSort />
    </ListPage>
  );
}
