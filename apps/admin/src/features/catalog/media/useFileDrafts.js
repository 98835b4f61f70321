import { useStore, useStoreContext } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { useApiMutation } from '../../../hooks/useApi';
import { useUploadQueue } from './useUploadQueue';

// A draft is a selected file that is not queued yet: `{id, file, candidates, products, kind, title}`.
// `candidates` are the products that its name matches, and `products` are those that will get it.
// `unconfirmedProducts` need a click first. With a `waitingCount`, an import has assigned the file.

const MATCH_BATCH_SIZE = 100;
const NO_DRAFTS = [];
const fileNameCollator = new Intl.Collator('en', { numeric: true });

export function isDraftComplete({ waitingCount, products, kind, title }) {
  const isDescribed = kind === 'image' || (kind !== null && title.trim() !== '');
  return waitingCount > 0 || (products.length > 0 && isDescribed);
}

function createDraft(file, { products: candidates, ...match }, product) {
  const id = [file.path, file.size, file.lastModified].join(':');
  const draft = { ...match, id, file, candidates };
  return product
    ? { ...draft, products: [product], waitingCount: 0 }
    : { ...draft, products: candidates.length === 1 && !match.waitingCount ? candidates : [] };
}

function getBaseName({ file }) {
  return file.name.replace(/\.[^.]*$/, '');
}

/** Ignores the extension, so that 4101.jpg precedes 4101_2.jpg and becomes the main picture. */
function compareFileNames(first, second) {
  return fileNameCollator.compare(getBaseName(first), getBaseName(second));
}

async function createDrafts(files, product) {
  const drafts = [];
  for (let offset = 0; offset < files.length; offset += MATCH_BATCH_SIZE) {
    const batch = files.slice(offset, offset + MATCH_BATCH_SIZE);
    const { items } = await httpClient.post('/file-matches', {
      fileNames: batch.map(({ name }) => name),
    });
    drafts.push(...batch.map((file, index) => createDraft(file, items[index], product)));
  }
  return drafts;
}

/** Ignores a file that is selected twice, and puts the drafts that need input first. */
function mergeDrafts(drafts, newDrafts) {
  const ids = new Set(drafts.map(({ id }) => id));
  return [...drafts, ...newDrafts.filter(({ id }) => !ids.has(id))].sort(
    (first, second) =>
      isDraftComplete(first) - isDraftComplete(second) || compareFileNames(first, second),
  );
}

/** Assigns files to `product`, or without it to the product that each file name matches. */
export function useFileDrafts(product) {
  const storeKey = `fileDrafts:${product?.materialNumber ?? ''}`;
  const store = useStoreContext();
  const [drafts] = useStore(storeKey, NO_DRAFTS);
  const { enqueueUploads } = useUploadQueue();

  function setDrafts(getDrafts) {
    store.setItem(storeKey, getDrafts(store.getItem(storeKey, NO_DRAFTS)));
  }

  const matching = useApiMutation((files) => createDrafts(files, product), {
    onSuccess: (newDrafts) => setDrafts((current) => mergeDrafts(current, newDrafts)),
  });

  function updateDraft(id, changes) {
    setDrafts((current) =>
      current.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)),
    );
  }

  function uploadCompleteDrafts() {
    enqueueUploads(drafts.filter(isDraftComplete).sort(compareFileNames));
    setDrafts((current) => current.filter((draft) => !isDraftComplete(draft)));
  }

  return {
    drafts,
    matching,
    updateDraft,
    uploadCompleteDrafts,
    removeDraft: (id) => setDrafts((current) => current.filter((draft) => draft.id !== id)),
    clearDrafts: () => setDrafts(() => NO_DRAFTS),
  };
}
