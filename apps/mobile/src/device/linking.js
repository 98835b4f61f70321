import { openSettings, openURL } from 'expo-linking';

export const linking = {
  openSystemSettings: () => openSettings(),
  openUrl: (url) => openURL(url),
};
