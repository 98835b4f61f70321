import { createPersistentStore } from '../offline/persistentStore';
import * as programSettingsService from '../services/programSettings.service';
import { useSynchronizationTriggers } from './useSynchronizationTriggers';

// Not in the query cache, which exists only for a signed-in account.
const useProgramSettingsStore = createPersistentStore('programSettings', { settings: {} });

/** Keeps the stored settings if the request fails. */
export async function refreshProgramSettings() {
  const settings = await programSettingsService.getProgramSettings().catch(() => null);
  if (settings) {
    useProgramSettingsStore.setState({ settings });
  }
}

/** Returns the settings that are stored on the phone, and refreshes them. Each can be missing. */
export function useProgramSettings() {
  useSynchronizationTriggers(refreshProgramSettings);
  return useProgramSettingsStore((state) => state.settings);
}
