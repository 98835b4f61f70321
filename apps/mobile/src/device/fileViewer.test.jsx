import { render } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { fileViewer } from './fileViewer';

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ contentUri: uri.replace('file:', 'content:') })),
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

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

it('opens a URL in the in-app browser', async () => {
  await fileViewer.openInBrowser('https://manufacturer.example');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://manufacturer.example');
});

if (Platform.OS === 'ios') {
  it('shows a local PDF in a web view that loads no other origin and runs no script', () => {
    render(<fileViewer.PdfView uri="file:///manual.pdf" />);

    expect(WebView.mock.lastCall[0]).toMatchObject({
      source: { uri: 'file:///manual.pdf' },
      originWhitelist: ['file://*'],
      javaScriptEnabled: false,
    });
  });
} else {
  it('has no PDF view', () => {
    expect(fileViewer.PdfView).toBeNull();
  });
}
