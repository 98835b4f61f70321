import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { testServer } from './test-server.js';

export function getStoragePath(directoryName) {
  return path.join(testServer.config.storageDirectory, directoryName);
}

export async function countFiles(directoryName) {
  return (await readdir(getStoragePath(directoryName))).length;
}
