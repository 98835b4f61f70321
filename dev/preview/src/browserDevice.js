import { createFakeDevice } from '../../fake-device/createFakeDevice';
import { loadBrowserFiles } from './browserFiles';
import { drawSamplePhoto } from './drawSamplePhoto';

const STATE_KEY = 'preview.deviceState';

export function loadDeviceState() {
  return JSON.parse(localStorage.getItem(STATE_KEY)) ?? {};
}

function startDownload(url, fileName) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

function handleDeviceEvent({ type, url, uri, text }) {
  if (type === 'openInBrowser' || type === 'openLocalFile') {
    window.open(url ?? uri, '_blank', 'noopener');
  } else if (type === 'shareFile') {
    startDownload(uri, decodeURIComponent(uri.split('/').at(-1)));
  } else if (type === 'shareText') {
    startDownload(URL.createObjectURL(new Blob([text])), 'Shared text.txt');
  }
}

/** Sends each API request to a URL that fails as a network error while airplane mode is on. */
function blockRequestsInAirplaneMode({ isAirplaneMode }) {
  const openRequest = XMLHttpRequest.prototype.open;
  XMLHttpRequest.prototype.open = function openUnlessBlocked(method, url, ...options) {
    openRequest.call(
      this,
      method,
      isAirplaneMode() ? `blob:${window.location.origin}/airplane-mode` : url,
      ...options,
    );
  };
}

/** Creates a fake device whose state and files survive a reload. */
export async function createBrowserDevice() {
  const device = createFakeDevice({
    ...(await loadBrowserFiles()),
    initialState: loadDeviceState(),
    createPhotoUri: drawSamplePhoto,
    onEvent: handleDeviceEvent,
  });
  device.controls.store.subscribe((state) =>
    localStorage.setItem(STATE_KEY, JSON.stringify(state)),
  );
  blockRequestsInAirplaneMode(device.controls);
  return device;
}
