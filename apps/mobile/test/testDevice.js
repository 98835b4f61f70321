import http from 'node:http';
import { createFakeDevice } from '../../../dev/fake-device/createFakeDevice';

/** The current test's fake device. `testDevice.controls` drives it. */
export const testDevice = {};

function openDownloadStream(url, signal) {
  return new Promise((resolve, reject) => {
    const request = http.get(url, { agent: false }, (response) =>
      response.statusCode === 200
        ? resolve(response)
        : reject(new Error(`Download failed with status ${response.statusCode}`)),
    );
    request.on('error', reject);
    signal?.addEventListener('abort', () => request.destroy(new Error('Download aborted')));
  });
}

export function resetTestDevice() {
  Object.assign(testDevice, createFakeDevice({ openDownloadStream }));
}
