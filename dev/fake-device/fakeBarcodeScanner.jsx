import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { createStore, useStore } from 'zustand';

const FRAME_INTERVAL_MS = 50;
const FRAME_COUNT = 12;

const styles = StyleSheet.create({
  view: { alignItems: 'center', justifyContent: 'center' },
  label: { maxWidth: '64%', gap: 6, padding: 10, borderRadius: 4, backgroundColor: 'white' },
  zoomedLabel: { transform: [{ scale: 1.4 }] },
  code: { fontFamily: 'monospace', fontSize: 11, textAlign: 'center' },
});

export function createFakeBarcodeScanner(store) {
  const listeners = new Set();
  const labelStore = createStore(() => ({ codes: [] }));

  function ScannerView({ isZoomed, onCodeScanned, style }) {
    const { codes } = useStore(labelStore);
    const [layout, setLayout] = useState(null);

    useEffect(() => {
      const viewCenter = layout && { x: layout.width / 2, y: layout.height / 2 };
      const reportCode = (code, center = viewCenter) => onCodeScanned(code, center);
      listeners.add(reportCode);
      return () => listeners.delete(reportCode);
    }, [layout, onCodeScanned]);

    return (
      <View
        aria-hidden
        style={[style, styles.view]}
        onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      >
        {codes.length > 0 && (
          <View style={[styles.label, isZoomed && styles.zoomedLabel]}>
            {codes.map((code) => (
              <Text key={code} style={styles.code}>
                {code}
              </Text>
            ))}
          </View>
        )}
      </View>
    );
  }

  /** Delivers one camera callback. `center` is a point of the view, by default its middle. */
  function emitBarcode(code, center) {
    [...listeners].forEach((listener) => listener(code, center));
  }

  /** Emits several frames of a label. As on Android, each frame reports one of its `codes`. */
  async function showLabel(codes) {
    labelStore.setState({ codes });
    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) {
      setTimeout(
        () => emitBarcode(codes[frameIndex % codes.length]),
        frameIndex * FRAME_INTERVAL_MS,
      );
    }
    await new Promise((resolve) => setTimeout(resolve, FRAME_COUNT * FRAME_INTERVAL_MS));
    labelStore.setState({ codes: [] });
  }

  async function getPermission() {
    return store.getState().cameraPermission;
  }

  return {
    barcodeScanner: { ScannerView, getPermission, requestPermission: getPermission },
    emitBarcode,
    showLabel,
    isCameraActive: () => listeners.size > 0,
  };
}
