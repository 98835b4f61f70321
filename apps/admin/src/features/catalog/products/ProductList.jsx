import { DataTable } from 'react-admin';
import { ListPage } from '../../../components/ListPage';
import { RecordImage } from '../../../components/RecordImage';
import { ImportLink } from '../imports/ImportLink';
import { CategoryInput } from './CategoryInput';
import { PRODUCT_SORT } from './ProductReferences';

const FILTERS = [<CategoryInput key="category" source="category" sx={{ width: 260 }} alwaysOn />];

export function ProductList() {
  return (
    <ListPage
      sort={PRODUCT_SORT}
      searchLabel="Material number, name or EAN"
      filters={FILTERS}
      actions={<ImportLink kindId="products" />}
      createLabel="New product"
      emptyMessage="No products yet. Import your catalog, or add a single product."
      rowClick="show"
    >
      <DataTable.Col
        label="Picture"
        sx={{ width: 80 }}
        render={({ imageUrl }) => <RecordImage imageUrl={imageUrl} height={44} />}
      />
      <DataTable.Col source="materialNumber" />
      <DataTable.Col source="name" />
      <DataTable.Col source="series" disableSort />
      <DataTable.Col source="finish" disableSort />
      <DataTable.Col source="category" />
      <DataTable.Col source="ean" label="EAN" disableSort />
      <DataTable.NumberCol source="mediaCount" label="Files" disableSort />
      <DataTable.NumberCol source="sparePartCount" label="Spare parts" disableSort />
    </ListPage>
  );
}
