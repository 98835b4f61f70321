import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const JPEG_QUALITY = 0.8;

function listPhotos(result) {
  return (result?.assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
}

/** Photos are `{uri, width, height}`. A cancelled picker resolves to an empty array. */
export const imagePicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).status,
  takePhoto: async () => listPhotos(await launchCameraAsync({ mediaTypes: 'images' })),
  pickPhotos: async (selectionLimit) =>
    listPhotos(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
      }),
    ),

  /** Returns the photos of a picker that was open when Android ended the app. */
  getPendingPhotos: async () => listPhotos(await getPendingResultAsync()),

  /** Returns the URI of a JPEG copy. `size` is `{width}` or `{height}`. */
  async convertToJpeg(uri, size) {
    const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  },
};
