import { DataTable, SelectInput } from 'react-admin';
import { ListPage } from '../../../components/ListPage';
import { RecordImage } from '../../../components/RecordImage';
import { ImportLink } from '../imports/ImportLink';
import { AVAILABILITY_CHOICES, AvailabilityField, SPARE_PART_SORT } from './SparePartReferences';

const FILTERS = [
  <SelectInput
    key="state"
    source="state"
    label="Availability"
    choices={AVAILABILITY_CHOICES}
    emptyText="All"
    alwaysOn
  />,
];

export function SparePartList() {
  return (
    <ListPage
      sort={SPARE_PART_SORT}
      searchLabel="Part number or name"
      filters={FILTERS}
      actions={<ImportLink kindId="spare-parts" />}
      createLabel="New spare part"
      emptyMessage="No spare parts yet. Import them, or add a single part."
      rowClick="show"
    >
      <DataTable.Col
        label="Picture"
        sx={{ width: 80 }}
        render={({ thumbnailUrl }) => <RecordImage imageUrl={thumbnailUrl} height={44} />}
      />
      <DataTable.Col source="partNumber" />
      <DataTable.Col source="name" />
      <DataTable.Col label="Availability">
        <AvailabilityField />
      </DataTable.Col>
      <DataTable.NumberCol source="fitsProductCount" label="Fits products" disableSort />
    </ListPage>
  );
}
