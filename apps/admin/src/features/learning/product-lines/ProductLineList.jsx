import { DataTable } from 'react-admin';
import { ListPage } from '../../../components/ListPage';

export function ProductLineList() {
  return (
    <ListPage
      sort={{ field: 'name', order: 'ASC' }}
      searchLabel="Name"
      createLabel="New product line"
      emptyMessage="No product lines yet. Installers can be certified for each line."
    >
      <DataTable.Col source="name" />
      <DataTable.Col source="description" disableSort />
      <DataTable.NumberCol source="quizCount" label="Quizzes" />
    </ListPage>
  );
}
