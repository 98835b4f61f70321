import { waitFor } from '@testing-library/react-native';
import { getSnapshotFile } from '../src/offline/catalog/snapshotStore';
import { setAirplaneMode } from './interactions';
import { restartApp } from './renderApp';

export function waitForSnapshot() {
  return waitFor(() => expect(getSnapshotFile()).not.toBeNull());
}

/** Restarts the app without a network, once it has downloaded the catalog. */
export async function restartOffline() {
  await waitForSnapshot();
  await setAirplaneMode(true);
  await restartApp();
}
