import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

it('returns no photo from a cancelled camera', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.takePhoto()).toEqual([]);
});

it.each([
  [null, []],
  [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }, []],
  [{ canceled: false, assets: [{ uri: 'file:///photo.jpg' }] }, ['file:///photo.jpg']],
])('maps the pending result %j to %j', async (pendingResult, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await imagePicker.getPendingPhotos()).toEqual(expectedUris);
});

it.each([
  [1, false],
  [3, true],
])('limits the selection to %i photos', async (selectionLimit, allowsMultipleSelection) => {
  await imagePicker.pickPhotos(selectionLimit);

  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    selectionLimit,
    allowsMultipleSelection,
  });
});

it('saves a resized JPEG, and releases the native objects', async () => {
  const release = jest.fn();
  const image = {
    width: 4000,
    release,
    saveAsync: async ({ format }) => ({ uri: `file:///copy.${format}` }),
  };
  const context = { release, renderAsync: async () => image, resize: jest.fn().mockReturnThis() };
  ImageManipulator.manipulate.mockReturnValue(context);

  const uri = await imagePicker.convertToJpeg('file:///photo.heic', ({ width }) => ({
    width: width / 2,
  }));

  expect(uri).toBe('file:///copy.jpeg');
  expect(context.resize).toHaveBeenCalledWith({ width: 2000 });
  expect(release).toHaveBeenCalledTimes(3);
});
