import { createPersistentStore } from '../offline/persistentStore';
import * as programSettingsService from '../services/programSettings.service';
import { useSynchronizationTriggers } from './useSynchronizationTriggers';

// Not in the query cache, which exists only for a signed-in account.
const useProgramSettingsStore = createPersistentStore('programSettings', { settings: {} });

export async function fetchProgramSettings() {
  const settings = await programSettingsService.getProgramSettings();
  useProgramSettingsStore.setState({ settings });
  return settings;
}

/** Keeps the stored settings if the request fails. */
export function refreshProgramSettings() {
  return fetchProgramSettings().catch(() => {});
}

/** Returns the settings that are stored on the phone, and refreshes them. Each can be missing. */
export function useProgramSettings() {
  useSynchronizationTriggers(refreshProgramSettings);
  return useProgramSettingsStore((state) => state.settings);
}
