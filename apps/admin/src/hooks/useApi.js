import { useMutation, useQuery } from '@tanstack/react-query';
import { httpClient } from '../api/httpClient';

// For routes that the data provider does not cover.

export function useApiQuery(path, params, options) {
  return useQuery({
    queryKey: [path, params],
    queryFn: () => httpClient.get(path, { params }),
    ...options,
  });
}

export function useApiMutation(sendRequest, options) {
  return useMutation({ mutationFn: (values) => sendRequest(values), ...options });
}
