import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Button } from '@mui/material';
import { use } from 'react';
import { ListContext, useNotify } from 'react-admin';
import { httpClient } from '../api/httpClient';
import { useApiMutation } from '../hooks/useApi';

const OBJECT_URL_LIFETIME_MS = 60_000;

function saveBlob(blob, fileName) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

/** Saves `path` as `<fileName>.<extension>`. Inside a list, it sends the list's filters. */
export function DownloadButton({ path, fileName, extension = 'xlsx', label = 'Export to Excel' }) {
  const showNotification = useNotify();
  const params = use(ListContext)?.filterValues;
  const download = useApiMutation(() => httpClient.get(path, { params, responseType: 'blob' }), {
    onSuccess: (blob) => saveBlob(blob, `${fileName}.${extension}`),
    onError: (error) => showNotification(error.message, { type: 'error' }),
  });

  return (
    <Button
      size="small"
      startIcon={<DownloadIcon />}
      loading={download.isPending}
      onClick={() => download.mutate()}
      sx={{ whiteSpace: 'nowrap' }}
    >
      {label}
    </Button>
  );
}
