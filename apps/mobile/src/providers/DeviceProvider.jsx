import { onlineManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';

const DeviceContext = createContext(null);

export function DeviceProvider({ device, children }) {
  useEffect(() => {
    onlineManager.setEventListener(device.networkState.subscribeToConnection);
  }, [device]);

  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice() {
  return useContext(DeviceContext);
}
