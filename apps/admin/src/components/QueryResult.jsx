import { Alert, Button, LinearProgress } from '@mui/material';

/** Renders `children(data)`, or the loading or error state of a `useApiQuery`. */
export function QueryResult({ query, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <Alert
        severity="error"
        action={<Button onClick={() => query.refetch()}>Retry</Button>}
        sx={{ mt: 2 }}
      >
        {query.error.message}
      </Alert>
    );
  }
  return <LinearProgress sx={{ mt: 2 }} />;
}
