import { resolveFileUrl } from '../config/apiUrl';
import { getSavedFilePath, isFileSaved } from '../offline/library/libraryFiles';
import { useLibraryStore } from '../offline/library/libraryStore';
import { useDevice } from '../providers/DeviceProvider';

/** Checks again whenever the offline library changes. */
export function useIsFileSaved(url) {
  const { fileSystem } = useDevice();
  return useLibraryStore(() => Boolean(url) && isFileSaved(fileSystem, url));
}

/** Returns the URI of the offline library's copy of `url`, or else its absolute URL. */
export function useFileUri(url) {
  const { fileSystem } = useDevice();
  const isSaved = useIsFileSaved(url);
  return isSaved ? fileSystem.getUri(getSavedFilePath(url)) : url && resolveFileUrl(url);
}
