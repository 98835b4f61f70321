import { DataTable } from 'react-admin';
import { CalendarDateField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
import { ImportLink } from '../imports/ImportLink';
import { formatProductName } from '../products/productNames';
import { ProductInput, ProductLink } from '../products/ProductReferences';

const FILTERS = [
  <ProductInput
    key="materialNumber"
    source="materialNumber"
    label="Product"
    sx={{ width: 420 }}
    alwaysOn
  />,
];

function renderProductLink(serial) {
  return (
    <ProductLink materialNumber={serial.materialNumber}>{formatProductName(serial)}</ProductLink>
  );
}

export function SerialList() {
  return (
    <ListPage
      sort={{ field: 'serial', order: 'ASC' }}
      searchLabel="Serial number starts with"
      filters={FILTERS}
      actions={<ImportLink kindId="serials" />}
      createLabel="New serial number"
      emptyMessage="No serial numbers yet. Import them, so that installers can look products up by serial number."
    >
      <DataTable.Col source="serial" label="Serial number" />
      <DataTable.Col label="Product" render={renderProductLink} />
      <DataTable.Col source="materialNumber" disableSort />
      <DataTable.Col source="productionDate" field={CalendarDateField} />
    </ListPage>
  );
}
