import { fakeApi } from './fake-api/fakeApi';
import { testDevice } from './testDevice';

export const FILE_ROUTE = 'GET /files/{fileName}';

/** Sends half of the next file, and then resolves to the response, which is still open. */
export function pauseNextDownload() {
  return new Promise((resolve) => {
    fakeApi.interceptNextResponse(FILE_ROUTE, ({ response, body }) => {
      response.write(body.subarray(0, body.length / 2), () => resolve(response));
    });
  });
}

export function interruptNextDownload() {
  pauseNextDownload().then((response) => response.destroy());
}

/** Returns the paths on the device that start with one of `directories`. */
export function listDevicePaths(...directories) {
  return [...testDevice.controls.files.keys()].filter((path) =>
    directories.some((directory) => path.startsWith(`${directory}/`)),
  );
}
