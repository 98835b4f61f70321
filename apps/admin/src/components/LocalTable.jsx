import { useEffect } from 'react';
import { DataTable, ListContextProvider, Pagination, useList } from 'react-admin';
import { formatPageRange } from '../formatters';

const PAGE_SIZE = 25;

/** Pages through `rows`, which are in memory and have an `id`. `children` are `DataTable.Col`s. */
export function LocalTable({ rows, children }) {
  const list = useList({ data: rows, perPage: PAGE_SIZE });
  const { page, setPage } = list;
  const lastPage = Math.max(Math.ceil(rows.length / PAGE_SIZE), 1);

  useEffect(() => {
    if (page > lastPage) {
      setPage(lastPage);
    }
  }, [page, lastPage, setPage]);

  return (
    <ListContextProvider value={list}>
      <DataTable bulkActionButtons={false} rowClick={false} hover={false}>
        {children}
      </DataTable>
      {lastPage > 1 && page <= lastPage && (
        <Pagination rowsPerPageOptions={[]} labelDisplayedRows={formatPageRange} />
      )}
    </ListContextProvider>
  );
}
