import { waitFor } from '@testing-library/react-native';
import { pressButton } from './interactions';
import { restartApp, testDevice } from './renderApp';

/** Simulates Android ending the process while the camera is open: its promise never settles. */
export async function restartAppDuringCapture({ pendingPhotoCount }) {
  const takePhoto = jest
    .spyOn(testDevice.imagePicker, 'takePhoto')
    .mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Camera');
  await waitFor(() => expect(takePhoto).toHaveBeenCalled());
  testDevice.controls.store.setState({ pendingPhotoCount });
  await restartApp();
}
