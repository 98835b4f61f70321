import { DataTable, SelectInput } from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
import { PublicationField, publicationFilter } from '../../../components/Publication';
import { RecordImage } from '../../../components/RecordImage';
import { COVER_FRAME } from './coverFrame';
import { useNewsTags } from './useNewsTags';

function TagFilter(props) {
  return <SelectInput choices={useNewsTags()} translateChoice={false} {...props} />;
}

const FILTERS = [<TagFilter key="tag" source="tag" alwaysOn />, publicationFilter];

export function NewsList() {
  return (
    <ListPage
      sort={{ field: 'publishedAt', order: 'DESC' }}
      searchLabel="Title or summary"
      filters={FILTERS}
      createLabel="New article"
      emptyMessage="No articles yet. The latest three appear on the app’s Home screen."
    >
      <DataTable.Col
        label="Cover"
        sx={{ width: 110 }}
        render={({ imageUrl }) => (
          <RecordImage imageUrl={imageUrl} height={44} frame={COVER_FRAME} />
        )}
      />
      <DataTable.Col source="title" />
      <DataTable.Col label="Tags" render={({ tags }) => tags.join(', ')} />
      <DataTable.Col label="Publication">
        <PublicationField />
      </DataTable.Col>
      <DataTable.Col source="publishedAt" label="Visible from" field={TimestampField} />
    </ListPage>
  );
}
