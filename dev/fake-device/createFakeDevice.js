import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { createFakeBarcodeScanner } from './fakeBarcodeScanner';
import { FakeCalendarView } from './FakeCalendarView';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeImagePicker } from './fakeImagePicker';
import { FakePdfView } from './FakePdfView';

const DEFAULT_STATE = {
  isAirplaneMode: false,
  cameraPermission: 'granted',
  secureItems: {},
  freeBytes: 32e9,
  documentsUri: 'file:///documents',
  pendingPhotoCount: 0,
};

/**
 * Returns a fake of each adapter in `apps/mobile/src/device`, and `controls` to drive them.
 * `host` supplies what differs between a browser and Jest; see the factories below for its fields.
 */
export function createFakeDevice(host) {
  const store = createStore(() => ({ ...DEFAULT_STATE, ...host.initialState }));
  const { barcodeScanner, ...cameraControls } = createFakeBarcodeScanner(store);
  const { fileSystem, files } = createFakeFileSystem(store, host);
  const events = [];

  async function recordEvent(event) {
    events.push(event);
    host.onEvent?.(event);
  }

  async function setSecureItem(key, value) {
    store.setState(({ secureItems }) => ({ secureItems: { ...secureItems, [key]: value } }));
  }

  function subscribeToConnection(listener) {
    listener(!store.getState().isAirplaneMode);
    return store.subscribe(({ isAirplaneMode }) => listener(!isAirplaneMode));
  }

  return {
    barcodeScanner,
    calendar: { openEventDialog: (event) => recordEvent({ type: 'openEventDialog', ...event }) },
    datePicker: { CalendarView: FakeCalendarView },
    fileSystem,
    fileViewer: {
      PdfView: Platform.OS === 'android' ? null : FakePdfView,
      openInBrowser: (url) => recordEvent({ type: 'openInBrowser', url }),
      openLocalFile: (uri, mimeType) => recordEvent({ type: 'openLocalFile', uri, mimeType }),
    },
    haptics: {
      signalSuccess: () => recordEvent({ type: 'signalSuccess' }),
      signalWarning: () => recordEvent({ type: 'signalWarning' }),
      signalSelection: () => recordEvent({ type: 'signalSelection' }),
    },
    imagePicker: createFakeImagePicker(store, host),
    linking: {
      openSystemSettings: () => recordEvent({ type: 'openSystemSettings' }),
      openUrl: (url) => recordEvent({ type: 'openUrl', url }),
    },
    networkState: { subscribeToConnection },
    secureStore: {
      getItem: async (key) => store.getState().secureItems[key] ?? null,
      setItem: setSecureItem,
      deleteItem: (key) => setSecureItem(key, null),
    },
    sharing: {
      shareFile: (uri, mimeType) => recordEvent({ type: 'shareFile', uri, mimeType }),
      shareText: (text) => recordEvent({ type: 'shareText', text }),
    },
    controls: {
      store,
      files,
      ...cameraControls,
      isAirplaneMode: () => store.getState().isAirplaneMode,
      setAirplaneMode: (isAirplaneMode) => store.setState({ isAirplaneMode }),
      setCameraPermission: (cameraPermission) => store.setState({ cameraPermission }),
      listEvents: (type) => events.filter((event) => event.type === type),
    },
  };
}
