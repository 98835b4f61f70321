import { useEffect } from 'react';

export function createFakeBarcodeScanner(store) {
  const listeners = new Set();

  function ScannerView({ onCodeScanned }) {
    useEffect(() => {
      listeners.add(onCodeScanned);
      return () => listeners.delete(onCodeScanned);
    }, [onCodeScanned]);
    return null;
  }

  async function getPermission() {
    return store.getState().cameraPermission;
  }

  return {
    barcodeScanner: { ScannerView, getPermission, requestPermission: getPermission },
    emitBarcode: (code) => [...listeners].forEach((listener) => listener(code)),
    isCameraActive: () => listeners.size > 0,
  };
}
