import { create } from 'zustand';
import { createIndexEntry, findEntry, omitEntry } from './libraryStore';
import { cleanUpLibrary, eraseProduct, writeProduct } from './libraryWriter';

/**
 * The saves that are waiting, running or have failed. They outlive the screen that started them.
 * A job is a product summary with `includesVideos`, `percentage` and `error`.
 */
export const useSaveJobStore = create(() => ({ jobs: [] }));

function findJob(materialNumber) {
  return findEntry(useSaveJobStore.getState().jobs, materialNumber);
}

function removeJob(materialNumber) {
  useSaveJobStore.setState(({ jobs }) => ({ jobs: omitEntry(jobs, materialNumber) }));
}

/** `controller` identifies the job, because a cancelled one can settle after its successor starts. */
function updateJob(controller, changes) {
  useSaveJobStore.setState(({ jobs }) => ({
    jobs: jobs.map((job) => (job.controller === controller ? { ...job, ...changes } : job)),
  }));
}

/** Does nothing if the product is being saved already. A failure becomes the job's `error`. */
export async function saveProduct(fileSystem, product, includesVideos) {
  const { materialNumber } = product;
  const existingJob = findJob(materialNumber);
  if (existingJob && !existingJob.error) {
    return;
  }

  const controller = new AbortController();
  const { signal } = controller;
  const job = {
    ...createIndexEntry(product),
    includesVideos,
    controller,
    percentage: 0,
    error: null,
  };
  useSaveJobStore.setState(({ jobs }) => ({ jobs: [job, ...omitEntry(jobs, materialNumber)] }));

  function handleProgress(fraction) {
    const percentage = Math.min(Math.floor(fraction * 100), 100);
    if (percentage !== findJob(materialNumber)?.percentage) {
      updateJob(controller, { percentage });
    }
  }

  try {
    await writeProduct(fileSystem, product, { includesVideos, signal, onProgress: handleProgress });
    if (!signal.aborted) {
      removeJob(materialNumber);
    }
  } catch (error) {
    // Completed files stay until the next cleanup, so that a retry does not download them again.
    updateJob(controller, { error });
  }
}

/** Does nothing while a failed save can still be retried with the files that it completed. */
export async function deleteReplacedFiles(fileSystem) {
  if (!useSaveJobStore.getState().jobs.some((job) => job.error?.code === 'DOWNLOAD_FAILED')) {
    await cleanUpLibrary(fileSystem);
  }
}

/** Saves a saved product again, and frees the space of the files that it no longer includes. */
export async function changeSavedProduct(fileSystem, product, includesVideos) {
  await saveProduct(fileSystem, product, includesVideos);
  await deleteReplacedFiles(fileSystem);
}

function abortJob(materialNumber) {
  findJob(materialNumber)?.controller.abort();
  removeJob(materialNumber);
}

/** Also dismisses a failed save. */
export function cancelSave(fileSystem, materialNumber) {
  abortJob(materialNumber);
  return cleanUpLibrary(fileSystem);
}

export function deleteSavedProduct(fileSystem, materialNumber) {
  abortJob(materialNumber);
  return eraseProduct(fileSystem, materialNumber);
}
