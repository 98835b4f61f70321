import { useEffect, useMemo } from 'react';
import { subscribeToSignOut } from '../auth/sessionStore';
import { deleteExportedFiles } from '../offline/files/exportFile';
import { refreshLibrary } from '../offline/library/libraryRefresh';
import { findEntry, useLibraryStore } from '../offline/library/libraryStore';
import { cleanUpLibrary, deletePartialDownloads } from '../offline/library/libraryWriter';
import { cleanUpRecentProducts } from '../offline/library/recentProducts';
import {
  cancelSave,
  changeSavedProduct,
  deleteSavedProduct,
  saveProduct,
  useSaveJobStore,
} from '../offline/library/savedProducts';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { useDevice } from '../providers/DeviceProvider';
import { useSynchronizationTriggers } from './useSynchronizationTriggers';

export function useSavedEntries() {
  return useLibraryStore((state) => state.savedEntries);
}

export function useSavedEntry(materialNumber) {
  return useLibraryStore((state) => findEntry(state.savedEntries, materialNumber));
}

export function useRecentEntries() {
  const { id: userId } = useCurrentUser();
  return useLibraryStore((state) => state.recentEntriesByAccount[userId]) ?? [];
}

export function useSaveJobs() {
  return useSaveJobStore((state) => state.jobs);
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
      refreshLibrary: () => refreshLibrary(fileSystem),
    }),
    [fileSystem],
  );
}

/** Keeps saved products current, and deletes leftover files at the start and on sign-out. */
export function useLibrarySynchronization() {
  const { fileSystem } = useDevice();

  useEffect(() => {
    function deleteAccountFiles() {
      cleanUpRecentProducts(fileSystem);
      deleteExportedFiles(fileSystem);
    }

    deletePartialDownloads(fileSystem);
    cleanUpLibrary(fileSystem);
    deleteAccountFiles();
    return subscribeToSignOut(deleteAccountFiles);
  }, [fileSystem]);

  useSynchronizationTriggers(() => refreshLibrary(fileSystem));
}
