import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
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
