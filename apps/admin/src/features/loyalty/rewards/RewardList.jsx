import { DataTable, SelectInput } from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
import { PublicationField, publicationFilter } from '../../../components/Publication';
import { RecordImage } from '../../../components/RecordImage';
import { STATUS_CHOICES, StatusField } from '../../../components/StatusField';

const FILTERS = [
  <SelectInput
    key="minStatus"
    source="minStatus"
    label="Minimum status"
    choices={STATUS_CHOICES}
    alwaysOn
  />,
  publicationFilter,
];

export function RewardList() {
  return (
    <ListPage
      sort={{ field: 'costPoints', order: 'ASC' }}
      searchLabel="Title"
      filters={FILTERS}
      createLabel="New reward"
      emptyMessage="No rewards yet. Add one that installers can spend their points on."
    >
      <DataTable.Col
        label="Picture"
        sx={{ width: 80 }}
        render={({ imageUrl }) => <RecordImage imageUrl={imageUrl} height={44} />}
      />
      <DataTable.Col source="title" />
      <DataTable.NumberCol source="costPoints" label="Points" />
      <DataTable.Col source="minStatus" label="Minimum status" field={StatusField} />
      <DataTable.Col label="Publication">
        <PublicationField />
      </DataTable.Col>
      <DataTable.Col source="publishedAt" label="Visible from" field={TimestampField} />
    </ListPage>
  );
}
