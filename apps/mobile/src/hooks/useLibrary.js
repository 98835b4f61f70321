import { useEffect, useMemo } from 'react';
import { subscribeToSignOut } from '../auth/sessionStore';
import { deleteExportedFiles } from '../offline/files/exportFile';
import { refreshLibrary } from '../offline/library/libraryRefresh';
import { findEntry, useLibraryStore } from '../offline/library/libraryStore';
import { deletePartialDownloads } from '../offline/library/libraryWriter';
import {
  cleanUpRecentProducts,
  getRecentEntries,
  useRecentProductStore,
} from '../offline/library/recentProducts';
import {
  cancelSave,
  changeSavedProduct,
  deleteReplacedFiles,
  deleteSavedProduct,
  retrySave,
  saveProduct,
} from '../offline/library/savedProducts';
import { useSaveJobStore } from '../offline/library/saveJobStore';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { useDevice } from '../providers/DeviceProvider';
import { useSnapshotRenewal } from './useSnapshot';

export function useSavedEntries() {
  return useLibraryStore((state) => state.savedEntries);
}

export function useSavedEntry(materialNumber) {
  return useLibraryStore((state) => findEntry(state.savedEntries, materialNumber));
}

export function useRecentEntries() {
  const { id: userId } = useCurrentUser();
  return useRecentProductStore(() => getRecentEntries(userId));
}

export function useSaveJobs() {
  return useSaveJobStore((state) => state.jobs);
}

export function useFailedSaveCount() {
  return useSaveJobStore((state) => state.jobs.filter((job) => job.error).length);
}

export function useSaveJob(materialNumber) {
  return useSaveJobStore((state) => findEntry(state.jobs, materialNumber));
}

export function useLibraryActions() {
  const { fileSystem } = useDevice();

  return useMemo(
    () => ({
      saveProduct: (product, includesVideos) => saveProduct(fileSystem, product, includesVideos),
      changeSavedProduct: (product, includesVideos) =>
        changeSavedProduct(fileSystem, product, includesVideos),
      cancelSave: (materialNumber) => cancelSave(fileSystem, materialNumber),
      deleteSavedProduct: (materialNumber) => deleteSavedProduct(fileSystem, materialNumber),
      retrySave: (job) => retrySave(fileSystem, job),
    }),
    [fileSystem],
  );
}

/** Keeps the snapshot and the saved products current, and deletes orphaned files. */
export function useLibrarySynchronization() {
  const { fileSystem } = useDevice();
  const renewedAt = useSnapshotRenewal().dataUpdatedAt;

  useEffect(() => {
    function deleteUserFiles() {
      cleanUpRecentProducts(fileSystem);
      deleteExportedFiles(fileSystem);
    }

    deletePartialDownloads(fileSystem);
    deleteReplacedFiles(fileSystem);
    deleteUserFiles();
    return subscribeToSignOut(deleteUserFiles);
  }, [fileSystem]);

  useEffect(() => {
    if (renewedAt) {
      refreshLibrary(fileSystem);
    }
  }, [fileSystem, renewedAt]);
}
