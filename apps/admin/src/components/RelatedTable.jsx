import { Typography } from '@mui/material';
import { DataTable, FilterLiveSearch, Pagination, ReferenceManyField } from 'react-admin';
import { formatPageRange } from '../formatters';
import { ListLoadError } from './LoadError';

/** Pages through the records of `reference` whose filter `target` is the current record's ID. */
export function RelatedTable({
  searchLabel,
  emptyMessage,
  rowClick = false,
  children,
  ...referenceProps
}) {
  return (
    <ReferenceManyField
      perPage={10}
      error={<ListLoadError />}
      pagination={<Pagination rowsPerPageOptions={[]} labelDisplayedRows={formatPageRange} />}
      {...referenceProps}
    >
      {searchLabel && <FilterLiveSearch label={searchLabel} sx={{ width: 300, mb: 1 }} />}
      <DataTable
        bulkActionButtons={false}
        rowClick={rowClick}
        empty={<Typography color="text.secondary">{emptyMessage}</Typography>}
      >
        {children}
      </DataTable>
    </ReferenceManyField>
  );
}
