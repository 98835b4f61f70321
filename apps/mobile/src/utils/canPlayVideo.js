import { Platform } from 'react-native';
import { getExtension } from './fileNames';

/** AVPlayer on iOS has no decoder for WebM. */
export function canPlayVideo(url) {
  return Platform.OS !== 'ios' || getExtension(url) !== '.webm';
}
