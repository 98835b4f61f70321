import { del, entries, set } from 'idb-keyval';

const MIME_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  svg: 'image/svg+xml',
  pdf: 'application/pdf',
  mp4: 'video/mp4',
};

const blobsByUri = new Map();

/** The fragment makes the URI end in the file's name, as on a phone. */
export function createBlobUri(chunks, path) {
  const blob = new Blob(chunks, {
    type: MIME_TYPES[path.split('.').at(-1)] ?? 'application/octet-stream',
  });
  const uri = `${URL.createObjectURL(blob)}#/${encodeURIComponent(path.split('/').at(-1))}`;
  blobsByUri.set(uri, blob);
  return uri;
}

/** React Native uploads a form part `{uri, name}` as that file; a browser needs the Blob. */
function supportUriFormParts() {
  const appendPart = FormData.prototype.append;
  FormData.prototype.append = function appendUriPart(fieldName, value) {
    const partArguments = value?.uri ? [blobsByUri.get(value.uri), value.name] : [value];
    appendPart.call(this, fieldName, ...partArguments);
  };
}

async function openDownloadStream(url, signal) {
  const response = await fetch(url, { signal });
  if (!response.ok) {
    throw new Error(`Download failed with status ${response.status}`);
  }
  return response.body;
}

/** Returns the options of the fake file system that keep its files in IndexedDB. */
export async function loadBrowserFiles() {
  const files = new Map(await entries());
  const urisByPath = new Map();
  supportUriFormParts();

  return {
    files,
    openDownloadStream,
    readUri: async (uri) => new Uint8Array(await blobsByUri.get(uri).arrayBuffer()),
    getUri(path) {
      if (!urisByPath.has(path)) {
        urisByPath.set(path, createBlobUri(files.get(path) ?? [], path));
      }
      return urisByPath.get(path);
    },
    onFileChange(path) {
      urisByPath.delete(path);
      return files.has(path) ? set(path, files.get(path)) : del(path);
    },
  };
}
