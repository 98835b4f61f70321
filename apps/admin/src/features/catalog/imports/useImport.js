import { useState } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { uploadFile } from '../../../api/uploadFile';
import { formatCount } from '../../../formatters';
import { useApiMutation } from '../../../hooks/useApi';

export const MAX_CSV_MEGABYTES = 200;
export const MAX_XLSX_MEGABYTES = 20;

export function isWorkbook(file) {
  return /\.xls[xm]$/i.test(file.name);
}

/** A mutation of `{file, encoding, dryRun}`, with the `percent` of the file that is sent. */
export function useImport(kindId) {
  const showNotification = useNotify();
  const refreshPage = useRefresh();
  const [percent, setPercent] = useState(0);

  function sendFile({ file, ...params }) {
    return uploadFile(`/imports/${kindId}`, file, {
      params,
      maxMegabytes: isWorkbook(file) ? MAX_XLSX_MEGABYTES : MAX_CSV_MEGABYTES,
      onProgress: setPercent,
    });
  }

  /** The administrator may have opened another page during a long import. */
  function reportOutcome(result, error, { file, dryRun }) {
    if (dryRun) {
      return;
    }
    if (error) {
      showNotification(`${file.name}: ${error.message}`, { type: 'error' });
    } else {
      const skipNote =
        result.errorCount > 0 ? `, ${formatCount(result.errorCount, 'row')} skipped` : '';
      showNotification(`${file.name} imported${skipNote}`, { type: 'success' });
      refreshPage();
    }
  }

  const mutation = useApiMutation(sendFile, {
    onMutate: () => setPercent(0),
    onSettled: reportOutcome,
  });
  return { ...mutation, percent };
}
