import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileViewer } from './fileViewer';

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ contentUri: uri.replace('file:', 'content:') })),
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('opens a local file with the share sheet on iOS, and a readable content URI on Android', async () => {
  await fileViewer.openLocalFile('file:///manual.pdf', 'application/pdf');

  expect([...shareAsync.mock.calls, ...startActivityAsync.mock.calls]).toEqual([
    Platform.select({
      ios: ['file:///manual.pdf', { mimeType: 'application/pdf' }],
      android: [
        'android.intent.action.VIEW',
        { data: 'content:///manual.pdf', type: 'application/pdf', flags: 1 },
      ],
    }),
  ]);
});
