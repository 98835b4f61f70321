import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const fileViewer = {
  /** Accepts only http and https URLs. */
  openInBrowser: (url) => openBrowserAsync(url),

  /** On Android, rejects if no installed app handles `mimeType`. */
  openLocalFile(uri, mimeType) {
    if (Platform.OS === 'ios') {
      return shareAsync(uri, { mimeType });
    }
    return startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
