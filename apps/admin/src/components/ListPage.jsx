import { Typography } from '@mui/material';
import {
  CreateButton,
  DataTable,
  List,
  Pagination,
  SearchInput,
  TopToolbar,
  useListContext,
  useResourceDefinition,
} from 'react-admin';
import { formatPageRange } from '../formatters';
import { ListLoadError } from './LoadError';

const PAGE_SIZES = [25, 50, 100];

function EmptyTable({ message }) {
  const { filterValues } = useListContext();
  const isFiltered = Object.keys(filterValues).length > 0;
  return (
    <Typography color="text.secondary" sx={{ p: 4, textAlign: 'center' }}>
      {isFiltered ? 'Nothing matches these filters.' : message}
    </Typography>
  );
}

/**
 * A table that the server pages, sorts and filters. `children` are its `DataTable.Col`s,
 * `filters` are inputs with `alwaysOn`, and `sort` must name a sort field of the route.
 */
export function ListPage({
  searchLabel,
  filters = [],
  actions,
  createLabel,
  canCreate = true,
  emptyMessage,
  rowClick,
  children,
  ...listProps
}) {
  const { hasCreate } = useResourceDefinition(listProps);
  const searchFilters = searchLabel
    ? [<SearchInput key="q" source="q" placeholder={searchLabel} sx={{ width: 300 }} alwaysOn />]
    : [];
  const toolbar = (
    <TopToolbar>
      {actions}
      {hasCreate && canCreate && <CreateButton label={createLabel} variant="contained" />}
    </TopToolbar>
  );

  return (
    <List
      filters={[...searchFilters, ...filters]}
      actions={toolbar}
      perPage={PAGE_SIZES[0]}
      pagination={
        <Pagination rowsPerPageOptions={PAGE_SIZES} labelDisplayedRows={formatPageRange} />
      }
      empty={false}
      error={<ListLoadError />}
      {...listProps}
    >
      <DataTable
        bulkActionButtons={false}
        rowClick={rowClick}
        empty={<EmptyTable message={emptyMessage} />}
      >
        {children}
      </DataTable>
    </List>
  );
}
