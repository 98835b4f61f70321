import * as catalogService from '../../services/catalog.service';
import { FileError } from '../files/FileError';
import { deleteEarlierResults } from './availableCatalog';
import { parseSnapshot, SNAPSHOT_FORMAT_VERSION, storeSnapshot } from './snapshotFile';
import { getSnapshotFile, useSnapshotStore } from './snapshotStore';

/** Downloads the snapshot if it has changed. Resolves to the `snapshotFile` that is current. */
export async function renewSnapshot(fileSystem, signal) {
  const storedFile = getSnapshotFile();
  const storedEtag = storedFile && fileSystem.hasFile(storedFile.path) ? storedFile.etag : null;
  const { isModified, etag, text } = await catalogService.getSnapshotText(storedEtag, signal);
  const snapshot = isModified && parseSnapshot(text);
  const confirmedAt = new Date().toISOString();

  if (!isModified) {
    await useSnapshotStore.setState({ snapshotFile: { ...storedFile, confirmedAt } });
  } else if (snapshot) {
    await storeSnapshot(fileSystem, text, { snapshot, etag, confirmedAt });
    await deleteEarlierResults();
  } else {
    throw new FileError(
      'DOWNLOAD_FAILED',
      `The response is no complete snapshot of formatVersion ${SNAPSHOT_FORMAT_VERSION}`,
    );
  }
  return getSnapshotFile();
}
