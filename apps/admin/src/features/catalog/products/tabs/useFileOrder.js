import { useQueryClient } from '@tanstack/react-query';
import { useNotify } from 'react-admin';
import { httpClient } from '../../../../api/httpClient';
import { useApiMutation } from '../../../../hooks/useApi';

/** Returns the props of the `MoveButtons` that reorder `files`, the collection at `path`. */
export function useFileOrder(path, files) {
  const queryClient = useQueryClient();
  const showNotification = useNotify();
  const mutation = useApiMutation((ids) => httpClient.put(`${path}/order`, { ids }), {
    onError: (error) => showNotification(error.message, { type: 'error' }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['products'] }),
  });

  function moveFile(index, targetIndex) {
    const ids = files.map(({ id }) => id);
    mutation.mutate(ids.toSpliced(index, 1).toSpliced(targetIndex, 0, ids[index]));
  }

  return { itemCount: files.length, disabled: mutation.isPending, onMove: moveFile };
}
