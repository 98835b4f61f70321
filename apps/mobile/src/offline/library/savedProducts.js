import * as productsService from '../../services/products.service';
import { createIndexEntry } from './libraryStore';
import { cleanUpLibrary, eraseProduct, writeProduct } from './libraryWriter';
import { addJob, findJob, listJobs, removeJob, updateJob } from './saveJobStore';

const NO_SPACE_ERROR_CODES = ['STORAGE_FULL', 'LIBRARY_FULL'];

/** Does nothing if the product is being saved already. A failure becomes the job's `error`. */
async function runSaveJob(fileSystem, save, loadProduct) {
  const { materialNumber, includesVideos } = save;
  const existingJob = findJob(materialNumber);
  if (existingJob && !existingJob.error) {
    return;
  }
  const { controller } = addJob(save);
  const { signal } = controller;

  function handleProgress(fraction) {
    const percentage = Math.min(Math.floor(fraction * 100), 100);
    if (percentage !== findJob(materialNumber)?.percentage) {
      updateJob(controller, { percentage });
    }
  }

  try {
    const product = await loadProduct();
    await writeProduct(fileSystem, product, { includesVideos, signal, onProgress: handleProgress });
    if (!signal.aborted) {
      removeJob(materialNumber);
    }
  } catch (error) {
    updateJob(controller, { error });
  }
}

export function saveProduct(fileSystem, product, includesVideos) {
  return runSaveJob(fileSystem, { ...createIndexEntry(product), includesVideos }, () => product);
}

/** Does nothing while a failed save can still be retried with the files that it completed. */
export async function deleteReplacedFiles(fileSystem) {
  if (!listJobs().some(({ error }) => error && !NO_SPACE_ERROR_CODES.includes(error.code))) {
    await cleanUpLibrary(fileSystem);
  }
}

/** Saves a saved product again, and frees the space of the files that it no longer includes. */
export async function changeSavedProduct(fileSystem, product, includesVideos) {
  await saveProduct(fileSystem, product, includesVideos);
  await deleteReplacedFiles(fileSystem);
}

/** Runs a failed `job` again with the product's current data. */
export async function retrySave(fileSystem, job) {
  await runSaveJob(fileSystem, job, () => productsService.getProduct(job.materialNumber));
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
