import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../providers/DeviceProvider';

/** Requests the camera permission once, and rereads it on return from the system settings. */
export function useCameraPermission() {
  const { barcodeScanner } = useDevice();
  const [permission, setPermission] = useState('undetermined');

  useEffect(() => {
    barcodeScanner.requestPermission().then(setPermission);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        barcodeScanner.getPermission().then(setPermission);
      }
    });
    return () => subscription.remove();
  }, [barcodeScanner]);

  return permission;
}
