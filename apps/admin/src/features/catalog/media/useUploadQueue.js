import { useQueryClient } from '@tanstack/react-query';
import { useNotify, useStore, useStoreContext } from 'react-admin';
import { getRecordPath } from '../../../api/dataProvider';
import { uploadFile } from '../../../api/uploadFile';
import { useApiMutation } from '../../../hooks/useApi';

// The queue is in react-admin's store, so it outlives the page that filled it and ends at sign-out.
const STORE_KEY = 'uploadQueue';
const NO_UPLOADS = [];
const MAX_IMAGE_MEGABYTES = 15;
const MAX_MEDIA_MEGABYTES = 1024;

/** A file without `products` goes to those that wait for its name since an import. */
function sendUpload({ requestId, file, products, kind, title, signal, onProgress }) {
  const options = {
    signal,
    onProgress,
    maxMegabytes: MAX_MEDIA_MEGABYTES,
    headers: { 'Idempotency-Key': requestId },
  };
  if (products.length === 0) {
    return uploadFile('/imported-files/uploads', file, options);
  }
  const [materialNumber, ...otherNumbers] = products.map((product) => product.materialNumber);
  const productPath = getRecordPath('products', materialNumber);
  const sharedWith = otherNumbers.join('\n');
  return kind === 'image'
    ? uploadFile(`${productPath}/images`, file, {
        ...options,
        maxMegabytes: MAX_IMAGE_MEGABYTES,
        fields: { sharedWith },
      })
    : uploadFile(`${productPath}/media`, file, { ...options, fields: { kind, title, sharedWith } });
}

function isFileQuery({ queryKey: [name] }) {
  return /^\/?(products|imported-files)/.test(name);
}

function confirmUnload(event) {
  event.preventDefault();
}

/** Returns a row per file and product. `status` is `queued`, `uploading`, `completed` or `failed`. */
export function useUploads() {
  const [uploads] = useStore(STORE_KEY, NO_UPLOADS);
  return uploads.flatMap((upload) =>
    (upload.products.length > 0 ? upload.products : [null]).map((product, index) => ({
      ...upload,
      id: `${upload.requestId}:${index}`,
      product,
    })),
  );
}

/** Sends one file at a time, because a product lists its files in the order of their arrival. */
export function useUploadQueue() {
  const store = useStoreContext();
  const queryClient = useQueryClient();
  const showNotification = useNotify();
  const { mutateAsync } = useApiMutation(sendUpload);

  function listUploads() {
    return store.getItem(STORE_KEY, NO_UPLOADS);
  }

  function findUpload(status) {
    return listUploads().find((upload) => upload.status === status);
  }

  function updateUploads(uploads, changes) {
    const ids = new Set(uploads.map(({ requestId }) => requestId));
    store.setItem(
      STORE_KEY,
      listUploads().map((upload) =>
        ids.has(upload.requestId) ? { ...upload, ...changes } : upload,
      ),
    );
  }

  async function startNextUpload() {
    const upload = findUpload('queued');
    if (!upload || findUpload('uploading')) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('beforeunload', confirmUnload, { signal });
    updateUploads([upload], { status: 'uploading', percent: 0, controller });
    try {
      await mutateAsync({
        ...upload,
        signal,
        onProgress: (percent) => updateUploads([upload], { percent }),
      });
      await queryClient.invalidateQueries({ predicate: isFileQuery });
      updateUploads([upload], { status: 'completed' });
    } catch (error) {
      if (!signal.aborted) {
        reportFailure(upload, error);
      }
    }
    controller.abort();
    startNextUpload();
  }

  /** Notifies only of the first failure, since a server outage fails every queued file. */
  function reportFailure(upload, error) {
    if (!findUpload('failed')) {
      showNotification(`${upload.file.name} could not be uploaded`, { type: 'error' });
    }
    updateUploads([upload], { status: 'failed', errorMessage: error.message });
  }

  /** Each request is `{file, products, kind, title}`. */
  function enqueueUploads(requests) {
    const uploads = requests.map((request) => ({
      ...request,
      requestId: crypto.randomUUID(),
      status: 'queued',
    }));
    store.setItem(STORE_KEY, [...listUploads(), ...uploads]);
    startNextUpload();
  }

  function retryUploads(uploads) {
    updateUploads(uploads, { status: 'queued' });
    startNextUpload();
  }

  /** Also cancels a running upload. */
  function removeUploads(uploads) {
    const ids = new Set(uploads.map(({ requestId }) => requestId));
    uploads.forEach(({ controller }) => controller?.abort());
    store.setItem(
      STORE_KEY,
      listUploads().filter(({ requestId }) => !ids.has(requestId)),
    );
  }

  return { enqueueUploads, retryUploads, removeUploads };
}
