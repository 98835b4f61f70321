import { FileError } from './FileError';

// Reserved for the app's own queues and drafts.
const RESERVED_BYTES = 50e6;

export async function requireFreeSpace(fileSystem, sizeBytes = 0) {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < sizeBytes + RESERVED_BYTES) {
    throw new FileError(
      'STORAGE_FULL',
      `freeBytes ${freeBytes} is too low for sizeBytes ${sizeBytes}`,
    );
  }
}
