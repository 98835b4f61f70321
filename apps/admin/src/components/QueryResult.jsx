import { LinearProgress } from '@mui/material';
import { LoadError } from './LoadError';

/** Renders `children(data)` of a `useApiQuery`, its loading state, and a failed load or refresh. */
export function QueryResult({ query, children }) {
  return (
    <>
      <LoadError query={query} />
      {query.isPending && <LinearProgress sx={{ mt: 2 }} />}
      {query.data !== undefined && children(query.data)}
    </>
  );
}
