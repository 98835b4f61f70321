import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { resolveFileUrl } from '../config/apiUrl';
import { exportFile } from '../offline/files/exportFile';
import { FileError } from '../offline/files/FileError';
import { isFileSaved } from '../offline/library/libraryFiles';
import { useDevice } from '../providers/DeviceProvider';
import { getMimeType } from '../utils/fileNames';

/**
 * `shareFile({url, title, sizeBytes})` opens the share sheet with the file itself, named after
 * `title`. `url` may be signed, and `sizeBytes` is optional. Unmounting cancels the download.
 */
export function useFileSharing() {
  const { fileSystem, sharing } = useDevice();
  const controllerRef = useRef(null);
  const [downloadedBytes, setDownloadedBytes] = useState(0);

  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(file) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setDownloadedBytes(0);
      const uri = await exportFile(fileSystem, file, { signal, onProgress: setDownloadedBytes });
      if (!signal.aborted) {
        await sharing.shareFile(uri, getMimeType(file.url));
      }
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelSharing() {
    controllerRef.current?.abort();
    reset();
  }

  return { shareFile: mutate, cancelSharing, isPending, downloadedBytes, error };
}

/**
 * `openFile({url, title})` opens a file in the browser unless it is saved. A saved PDF opens in the
 * app where the platform can render it, and any other saved file in another app.
 */
export function useFileOpening() {
  const navigation = useNavigation();
  const { fileSystem, fileViewer } = useDevice();

  const { mutateAsync, error } = useMutation({
    async mutationFn(file) {
      if (!isFileSaved(fileSystem, file.url)) {
        return fileViewer.openInBrowser(resolveFileUrl(file.url));
      }
      const mimeType = getMimeType(file.url);
      if (mimeType === 'application/pdf' && fileViewer.PdfView) {
        return navigation.navigate('PdfViewer', { url: file.url, title: file.title });
      }
      return fileViewer
        .openLocalFile(await exportFile(fileSystem, file), mimeType)
        .catch((cause) => {
          throw new FileError('NO_FILE_VIEWER', `No app opens mimeType ${mimeType}`, { cause });
        });
    },
  });

  // The promise lets `Touchable` ignore a double tap. A failure is reported through `error`.
  return { openFile: (file) => Promise.allSettled([mutateAsync(file)]), error };
}
