import { Stack, Typography } from '@mui/material';
import { DataTable, ListBase, Pagination, required, TextInput } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { ListLoadError } from '../../../components/LoadError';
import { Panel } from '../../../components/Panel';
import { formatPageRange } from '../../../formatters';

function renderActions({ id, query }) {
  return (
    <Stack direction="row" spacing={1} sx={{ justifyContent: 'flex-end' }}>
      <ActionButton
        label="Add synonym"
        title="Add a synonym"
        successMessage="Synonym added"
        defaultValues={{ typedWord: query }}
        onSubmit={({ typedWord, catalogWord }) =>
          httpClient.post('/synonyms', { words: [catalogWord, typedWord] })
        }
      >
        <TextInput source="typedWord" label="Installers type" validate={required()} />
        <TextInput source="catalogWord" label="The catalog says" validate={required()} autoFocus />
      </ActionButton>
      <ActionButton
        label="Dismiss"
        variant="text"
        title="Dismiss this search?"
        message={`“${query}” returns to the list if someone searches for it again.`}
        successMessage="Search dismissed"
        onSubmit={() => httpClient.delete(`/search-misses/${id}`)}
      />
    </Stack>
  );
}

export function MissedSearchPanel() {
  return (
    <Panel title="Searches that found nothing" sx={{ mt: 2 }}>
      <Typography variant="body2" color="text.secondary" sx={{ mb: 1.5 }}>
        The most frequent first. They are stored without the user, until 30 days after the last one.
      </Typography>
      <ListBase
        resource="search-misses"
        sort={{ field: 'searchCount', order: 'DESC' }}
        error={<ListLoadError />}
        disableSyncWithLocation
        storeKey={false}
      >
        <DataTable
          bulkActionButtons={false}
          rowClick={false}
          empty={<Typography color="text.secondary">Every search has found something.</Typography>}
        >
          <DataTable.Col source="query" label="Search" sx={{ overflowWrap: 'anywhere' }} />
          <DataTable.NumberCol source="searchCount" label="Times" />
          <DataTable.Col render={renderActions} />
        </DataTable>
        <Pagination rowsPerPageOptions={[]} labelDisplayedRows={formatPageRange} />
      </ListBase>
    </Panel>
  );
}
