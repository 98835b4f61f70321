import { barcodeScanner } from './barcodeScanner';
import { calendar } from './calendar';
import { datePicker } from './datePicker';
import { fileSystem } from './fileSystem';
import { fileViewer } from './fileViewer';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { linking } from './linking';
import { networkState } from './networkState';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

export const nativeDevice = {
  barcodeScanner,
  calendar,
  datePicker,
  fileSystem,
  fileViewer,
  haptics,
  imagePicker,
  linking,
  networkState,
  secureStore,
  sharing,
};
