import { useState } from 'react';
import { uploadFile } from '../../../api/uploadFile';
import { useApiMutation } from '../../../hooks/useApi';

export const MAX_CSV_MEGABYTES = 200;
export const MAX_XLSX_MEGABYTES = 20;

export function isWorkbook(file) {
  return /\.xls[xm]$/i.test(file.name);
}

/** A mutation of `{file, ...queryParams}`, with the `percent` of the file that is sent. */
export function useSpreadsheetUpload(path, options) {
  const [percent, setPercent] = useState(0);

  function sendFile({ file, ...params }) {
    return uploadFile(path, file, {
      params,
      maxMegabytes: isWorkbook(file) ? MAX_XLSX_MEGABYTES : MAX_CSV_MEGABYTES,
      onProgress: setPercent,
    });
  }

  const mutation = useApiMutation(sendFile, { onMutate: () => setPercent(0), ...options });
  return { ...mutation, percent };
}
