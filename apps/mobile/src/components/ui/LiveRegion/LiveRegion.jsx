import { Platform, View } from 'react-native';
import { useAnnouncement } from './announcements';

/** A view whose changes a screen reader speaks. iOS ignores `aria-live`, and is sent `message`. */
export function LiveRegion({ message, ...viewProps }) {
  useAnnouncement(Platform.OS === 'ios' && message);

  return <View aria-live="polite" {...viewProps} />;
}
