import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const JPEG_QUALITY = 0.8;

function listUris(result) {
  return (result?.assets ?? []).map((asset) => asset.uri);
}

/** A picker resolves to the URIs of the photos, and to an empty array if it is cancelled. */
export const imagePicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).status,
  takePhoto: async () => listUris(await launchCameraAsync({ mediaTypes: 'images' })),
  pickPhotos: async (selectionLimit) =>
    listUris(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
      }),
    ),

  /** Returns the photos of a picker that was open when Android ended the app. */
  getPendingPhotos: async () => listUris(await getPendingResultAsync()),

  /** Returns the URI of a JPEG copy. `getTargetSize` receives the decoded `{width, height}`. */
  async convertToJpeg(uri, getTargetSize) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const resized = await context.resize(getTargetSize(original)).renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // The bitmaps are native memory, which the garbage collector would free too late.
    [resized, original, context].forEach((sharedObject) => sharedObject.release());
    return result.uri;
  },
};
