import { create } from 'zustand';
import { FileError } from '../files/FileError';
import { createPersistentStore } from '../persistentStore';
import { findEntry, omitEntry } from './libraryStore';

/**
 * The saves that are waiting, running or have failed. They outlive the screen that started them.
 * A job is an index entry with `includesVideos`, `controller`, `percentage` and `error`.
 */
export const useSaveJobStore = create(() => ({ jobs: [] }));

// Separate from `useSaveJobStore`, so that progress causes no writes.
const unfinishedSaveStore = createPersistentStore(
  'unfinishedSaves',
  { saves: [] },
  { isInFile: true },
);

function createJob(save, error) {
  return { ...save, controller: new AbortController(), percentage: 0, error };
}

function setJobs(jobs) {
  useSaveJobStore.setState({ jobs });
  unfinishedSaveStore.setState({
    saves: jobs.map((job) => ({ ...job, controller: undefined, error: undefined })),
  });
}

export function listJobs() {
  return useSaveJobStore.getState().jobs;
}

export function findJob(materialNumber) {
  return findEntry(listJobs(), materialNumber);
}

/** Replaces the product's previous job. `save` is an index entry with `includesVideos`. */
export function addJob(save) {
  const job = createJob(save, null);
  setJobs([job, ...omitEntry(listJobs(), save.materialNumber)]);
  return job;
}

export function removeJob(materialNumber) {
  setJobs(omitEntry(listJobs(), materialNumber));
}

/** `controller` identifies the job, because a cancelled one can settle after its successor starts. */
export function updateJob(controller, changes) {
  useSaveJobStore.setState({
    jobs: listJobs().map((job) => (job.controller === controller ? { ...job, ...changes } : job)),
  });
}

/** Turns the saves that the previous process did not finish into failed jobs. */
export function restoreInterruptedSaves() {
  const error = new FileError('SAVE_INTERRUPTED', 'The process ended before the save completed');
  useSaveJobStore.setState({
    jobs: unfinishedSaveStore.getState().saves.map((save) => createJob(save, error)),
  });
}
