import { Platform, View } from 'react-native';
import { useAnnouncement } from './announcements';

/** A view whose changes a screen reader announces. iOS ignores `aria-live`, and gets `message`. */
export function LiveRegion({ message, ...viewProps }) {
  useAnnouncement(Platform.OS === 'ios' && message);

  return <View aria-live="polite" {...viewProps} />;
}
