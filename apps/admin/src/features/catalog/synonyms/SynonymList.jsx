import { Box } from '@mui/material';
import { DataTable } from 'react-admin';
import { ListPage } from '../../../components/ListPage';
import { MissedSearchPanel } from './MissedSearchPanel';

const LAYOUT_STYLE = {
  display: 'grid',
  gap: 3,
  alignItems: 'start',
  gridTemplateColumns: { lg: 'minmax(0, 1fr) 460px' },
};

export function SynonymList() {
  return (
    <Box sx={LAYOUT_STYLE}>
      <ListPage
        sort={{ field: 'words', order: 'ASC' }}
        searchLabel="Word"
        createLabel="New synonyms"
        emptyMessage="No synonyms yet. They let installers search in their own words."
      >
        <DataTable.Col
          source="words"
          label="Words that find each other"
          render={({ words }) => words.join(', ')}
        />
      </ListPage>
      <MissedSearchPanel />
    </Box>
  );
}
