import { Alert, Button } from '@mui/material';
import { useListContext } from 'react-admin';

/** Shows the `error` of a query, if it has one, with a button that calls its `refetch`. */
export function LoadError({ query: { error, refetch } }) {
  return (
    error && (
      <Alert
        severity="error"
        action={<Button onClick={() => refetch()}>Retry</Button>}
        sx={{ m: 1, alignItems: 'center' }}
      >
        {error.message}
      </Alert>
    )
  );
}

export function ListLoadError() {
  return <LoadError query={useListContext()} />;
}
