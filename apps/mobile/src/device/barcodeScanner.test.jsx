import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { barcodeScanner } from './barcodeScanner';

jest.mock('expo-camera', () => ({ CameraView: jest.fn() }));

const { ScannerView } = barcodeScanner;

it.each([
  [
    'the raw value, which keeps GS1 separators',
    { raw: '10A\x1d21B', data: '10A21B' },
    '10A\x1d21B',
  ],
  ['the data if there is no raw value', { data: '9521000000018' }, '9521000000018'],
])('reports %s', (description, scanningResult, expectedCode) => {
  const onCodeScanned = jest.fn();
  render(<ScannerView onCodeScanned={onCodeScanned} />);

  CameraView.mock.lastCall[0].onBarcodeScanned(scanningResult);

  expect(onCodeScanned).toHaveBeenCalledWith(expectedCode);
});
