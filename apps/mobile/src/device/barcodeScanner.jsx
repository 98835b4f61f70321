import { Camera, CameraView } from 'expo-camera';

// Android reports an EAN-13 that starts with 0 as `upc_a`.
const SCANNER_SETTINGS = {
  barcodeTypes: ['ean13', 'upc_a', 'itf14', 'code128', 'qr', 'datamatrix'],
};

function ScannerView({ isTorchOn, onCodeScanned, style }) {
  return (
    <CameraView
      style={style}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ raw, data }) => onCodeScanned(raw ?? data)}
    />
  );
}

/** Both permission functions resolve to `granted`, `denied` or `undetermined`. */
export const barcodeScanner = {
  ScannerView,
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
