import { useNotify, useRedirect, useResourceContext } from 'react-admin';

/** Returns a record query's `onError`. react-admin's own leaves the page after any error. */
export function useMissingRecordRedirect() {
  const resource = useResourceContext();
  const showNotification = useNotify();
  const redirectTo = useRedirect();

  return function handleError(error) {
    if (error.status === 404) {
      showNotification(error.message, { type: 'error' });
      redirectTo('list', resource);
    }
  };
}
