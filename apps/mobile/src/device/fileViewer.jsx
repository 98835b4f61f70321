import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
// The web view passes a link to any other origin to the system.
const LOCAL_ORIGINS = ['file://*'];

function PdfView({ uri, label, onError }) {
  return (
    <WebView
      source={{ uri }}
      accessibilityLabel={label}
      originWhitelist={LOCAL_ORIGINS}
      javaScriptEnabled={false}
      onError={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

export const fileViewer = {
  /** Shows a local PDF. It is null on Android, whose web view cannot render one. */
  PdfView: Platform.OS === 'ios' ? PdfView : null,

  /** Accepts only http and https URLs. */
  openInBrowser: (url) => openBrowserAsync(url),

  /** On Android, rejects if no installed app handles `mimeType`. */
  openLocalFile(uri, mimeType) {
    if (Platform.OS === 'ios') {
      return shareAsync(uri, { mimeType });
    }
    return startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
