import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';
import { barcodeScanner } from './barcodeScanner';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(),
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
    requestCameraPermissionsAsync: async () => ({ status: 'denied' }),
  },
}));

const { ScannerView } = barcodeScanner;

function renderCamera(props) {
  render(<ScannerView {...props} />);
  return CameraView.mock.lastCall[0];
}

function createBounds(x, y, width, height) {
  return { origin: { x, y }, size: { width, height } };
}

it.each([
  [
    'the raw value, which keeps GS1 separators',
    { raw: '10A\x1d21B', data: '10A21B' },
    ['10A\x1d21B', null],
  ],
  [
    'the center of the bounds',
    { data: 'A', bounds: createBounds(10, 20, 100, 0) },
    ['A', { x: 60, y: 20 }],
  ],
  ['no center for empty bounds', { data: 'A', bounds: createBounds(0, 0, 0, 0) }, ['A', null]],
])('reports %s', (description, scanningResult, expectedArguments) => {
  const onCodeScanned = jest.fn();

  renderCamera({ onCodeScanned }).onBarcodeScanned(scanningResult);

  expect(onCodeScanned).toHaveBeenCalledWith(...expectedArguments);
});

it('enables the symbologies of product labels', () => {
  expect(renderCamera().barcodeScannerSettings.barcodeTypes).toEqual(
    expect.arrayContaining(['ean13', 'ean8', 'code128', 'code39', 'qr', 'datamatrix']),
  );
});

it('zooms by a factor of 1.5 to 3 on a typical camera', () => {
  const { zoom } = renderCamera({ isZoomed: true });

  const factor = Platform.select({ ios: 120 ** zoom, android: 8 * zoom });
  expect(factor).toBeGreaterThan(1.5);
  expect(factor).toBeLessThan(3);
});

it('returns the status of the camera permission', async () => {
  expect(await barcodeScanner.getPermission()).toBe('undetermined');
  expect(await barcodeScanner.requestPermission()).toBe('denied');
});
