import { randomUUID } from 'expo-crypto';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { deleteUnreferencedFiles } from '../files/deleteUnreferencedFiles';
import { PARTIAL_DOWNLOADS_DIRECTORY } from '../files/downloadFiles';
import { FileError } from '../files/FileError';
import { requireFreeSpace } from '../files/requireFreeSpace';
import { FILES_DIRECTORY, getSavedFilePath } from './libraryFiles';
import { calculateExcessBytes, calculateProductSize } from './librarySize';
import {
  createIndexEntry,
  findEntry,
  getSavedEntries,
  omitEntry,
  useLibraryStore,
} from './libraryStore';
import { readPayload } from './productCopies';
import { downloadProductFiles, listProductFiles } from './productFiles';

const PAYLOADS_DIRECTORY = 'library/products';

// One writer at a time, so that two saves cannot exceed the cap together, and a cleanup cannot
// delete the files of a save that is not in the index yet.
const enqueueWrite = createTaskQueue();

async function writePayload(fileSystem, product) {
  const payloadPath = `${PAYLOADS_DIRECTORY}/${randomUUID()}.json`;
  await fileSystem.writeText(payloadPath, JSON.stringify(product)).catch(async (error) => {
    await requireFreeSpace(fileSystem);
    throw error;
  });
  return payloadPath;
}

/** Overwrites no file and changes the index last, so a failure leaves the previous copy intact. */
export function writeProduct(fileSystem, product, options) {
  const { includesVideos, signal } = options;

  return enqueueWrite(async () => {
    const { savedEntries, needsCleanup } = useLibraryStore.getState();
    const excessBytes = calculateExcessBytes(savedEntries, product, includesVideos);
    if (excessBytes > 0) {
      throw new FileError(
        'LIBRARY_FULL',
        `The library's cap is exceeded by excessBytes ${excessBytes}`,
      );
    }

    useLibraryStore.setState({ needsCleanup: true });
    await downloadProductFiles(fileSystem, product, options);
    const payloadPath = await writePayload(fileSystem, product);
    if (signal.aborted) {
      return;
    }

    const previousEntry = findEntry(getSavedEntries(), product.materialNumber);
    const entry = {
      ...createIndexEntry(product, payloadPath),
      savedAt: previousEntry?.savedAt ?? new Date().toISOString(),
      sizeBytes: calculateProductSize(product, includesVideos),
      includesVideos,
      hasSafetyNotice: product.safetyNotices.length > 0,
    };
    await useLibraryStore.setState({
      savedEntries: previousEntry
        ? getSavedEntries().map((savedEntry) => (savedEntry === previousEntry ? entry : savedEntry))
        : [entry, ...getSavedEntries()],
      needsCleanup: needsCleanup || Boolean(previousEntry),
      comparedSnapshotPath: null,
    });
  });
}

/** Reads every payload, so it runs only after a change that can have orphaned a file. */
async function deleteOrphanedFiles(fileSystem) {
  const referencedPaths = [];
  for (const entry of getSavedEntries()) {
    const product = await readPayload(fileSystem, entry);
    const files = product ? listProductFiles(product, entry.includesVideos) : [];
    referencedPaths.push(entry.payloadPath, ...files.map((file) => getSavedFilePath(file.url)));
  }
  await deleteUnreferencedFiles(fileSystem, FILES_DIRECTORY, referencedPaths);
  await deleteUnreferencedFiles(fileSystem, PAYLOADS_DIRECTORY, referencedPaths);
  useLibraryStore.setState({ needsCleanup: false });
}

/** Deletes the orphaned files of cancelled, interrupted and replaced saves. */
export function cleanUpLibrary(fileSystem) {
  return enqueueWrite(async () => {
    if (useLibraryStore.getState().needsCleanup) {
      await deleteOrphanedFiles(fileSystem);
    }
  });
}

/** Deletes the partial downloads of a terminated process. */
export function deletePartialDownloads(fileSystem) {
  return enqueueWrite(() => fileSystem.deleteDirectory(PARTIAL_DOWNLOADS_DIRECTORY));
}

/** Removes the product from the index at once, and resolves when its files are deleted. */
export function eraseProduct(fileSystem, materialNumber) {
  useLibraryStore.setState({
    savedEntries: omitEntry(getSavedEntries(), materialNumber),
    needsCleanup: true,
  });
  return enqueueWrite(() => deleteOrphanedFiles(fileSystem));
}
