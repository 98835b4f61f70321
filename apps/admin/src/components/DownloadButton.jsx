import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Button } from '@mui/material';
import { use } from 'react';
import { downloadCSV, ListContext, useNotify } from 'react-admin';
import { httpClient } from '../api/httpClient';
import { useApiMutation } from '../hooks/useApi';

/** Saves the CSV file at `path` as `<fileName>.csv`. Inside a list, it sends the list's filters. */
export function DownloadButton({ path, fileName, label = 'Export CSV' }) {
  const showNotification = useNotify();
  const params = use(ListContext)?.filterValues;
  const download = useApiMutation(() => httpClient.get(path, { params, responseType: 'blob' }), {
    onSuccess: (blob) => downloadCSV(blob, fileName),
    onError: (error) => showNotification(error.message, { type: 'error' }),
  });

  return (
    <Button
      size="small"
      startIcon={<DownloadIcon />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      {label}
    </Button>
  );
}
