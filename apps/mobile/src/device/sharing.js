import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  /** The recipient sees the last segment of `uri` as the file's name. */
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  shareText: (message) => Share.share({ message }),
};
