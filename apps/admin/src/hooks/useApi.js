import { useMutation, useQuery } from '@tanstack/react-query';
import { useLogoutIfAccessDenied } from 'react-admin';
import { httpClient } from '../api/httpClient';

// For routes that the data provider does not cover. Both hooks return to sign-in after a 401.

function useSessionCheck() {
  const signOutIfDenied = useLogoutIfAccessDenied();
  return async function checkSession(error) {
    await signOutIfDenied(error);
    throw error;
  };
}

export function useApiQuery(path, params, options) {
  const checkSession = useSessionCheck();
  return useQuery({
    queryKey: [path, params],
    queryFn: () => httpClient.get(path, { params }).catch(checkSession),
    ...options,
  });
}

export function useApiMutation(sendRequest, options) {
  const checkSession = useSessionCheck();
  return useMutation({
    mutationFn: (values) => sendRequest(values).catch(checkSession),
    ...options,
  });
}
