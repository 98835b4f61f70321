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

function sendUpload({ file, product, kind, title, signal, onProgress }) {
  const productPath = getRecordPath('products', product.materialNumber);
  const options = { signal, onProgress };
  return kind === 'image'
    ? uploadFile(`${productPath}/images`, file, { ...options, maxMegabytes: MAX_IMAGE_MEGABYTES })
    : uploadFile(`${productPath}/media`, file, {
        ...options,
        maxMegabytes: MAX_MEDIA_MEGABYTES,
        fields: { kind, title },
      });
}

function confirmUnload(event) {
  event.preventDefault();
}

/** Returns the uploads, whose `status` is `queued`, `uploading`, `completed` or `failed`. */
export function useUploads() {
  return useStore(STORE_KEY, NO_UPLOADS)[0];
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
    const ids = new Set(uploads.map(({ id }) => id));
    store.setItem(
      STORE_KEY,
      listUploads().map((upload) => (ids.has(upload.id) ? { ...upload, ...changes } : upload)),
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
      await queryClient.invalidateQueries({ queryKey: ['products'] });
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

  /** Each request is `{file, product, kind, title}`. */
  function enqueueUploads(requests) {
    const uploads = requests.map((request) => ({
      ...request,
      id: crypto.randomUUID(),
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
    const ids = new Set(uploads.map(({ id }) => id));
    uploads.forEach(({ controller }) => controller?.abort());
    store.setItem(
      STORE_KEY,
      listUploads().filter(({ id }) => !ids.has(id)),
    );
  }

  return { enqueueUploads, retryUploads, removeUploads };
}
