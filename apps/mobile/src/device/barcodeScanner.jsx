import { Camera, CameraView } from 'expo-camera';
import { Platform } from 'react-native';

// Android reports an EAN-13 that starts with 0 as `upc_a`.
const SCANNER_SETTINGS = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'itf14', 'code128', 'code39', 'qr', 'datamatrix'],
};

// About 2×. The factor is maximum^zoom on iOS and maximum×zoom on Android, and expo-camera does not
// report the camera's maximum.
const ZOOM = Platform.select({ ios: 0.16, android: 0.3 });

/** Returns null without bounds: iOS omits them for Code 39, and other results can have empty ones. */
function getCenter(bounds) {
  if (!bounds?.size.width && !bounds?.size.height) {
    return null;
  }
  const { origin, size } = bounds;
  return { x: origin.x + size.width / 2, y: origin.y + size.height / 2 };
}

/** Calls `onCodeScanned(text, center)` for every camera frame, with `center` in view coordinates. */
function ScannerView({ isTorchOn, isZoomed, onCodeScanned, style }) {
  return (
    <CameraView
      style={style}
      enableTorch={isTorchOn}
      zoom={isZoomed ? ZOOM : 0}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ raw, data, bounds }) => onCodeScanned(raw ?? data, getCenter(bounds))}
    />
  );
}

/** Both permission functions resolve to `granted`, `denied` or `undetermined`. */
export const barcodeScanner = {
  ScannerView,
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
