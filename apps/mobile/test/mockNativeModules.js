import ReactNativeFormData from 'react-native/Libraries/Network/FormData';
import { NodeXMLHttpRequest } from './NodeXMLHttpRequest';

global.self = global;
global.FormData = ReactNativeFormData;
global.XMLHttpRequest = NodeXMLHttpRequest;

jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./fakeAsyncStorage').fakeAsyncStorage,
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'DE' }],
}));
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: (source) => ({
    source,
    status: 'readyToPlay',
    addListener: () => ({ remove: jest.fn() }),
  }),
}));
