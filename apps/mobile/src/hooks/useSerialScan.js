import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../providers/DeviceProvider';
import { useCodeLookup } from './useCodeLookup';

const REQUEST_OPTIONS = { timeout: 3000 };

/**
 * Returns null for a code without a serial. Only the server can tell a numeric serial from a GTIN,
 * or check that a serial belongs to its GTIN, so it decides when reachable.
 */
function getSerial({ outcome, code, gtin, serial, serialRecord, isOfflineResult }) {
  if (serialRecord) {
    return serialRecord.serial;
  }
  if (outcome === 'unreachable') {
    return gtin ? serial : code;
  }
  return isOfflineResult ? serial : null;
}

export function useSerialScan(onSerialScanned) {
  const { haptics } = useDevice();
  const lookUpCode = useCodeLookup(REQUEST_OPTIONS);
  const { mutate, data } = useMutation({
    mutationFn: async (scan) => getSerial(await lookUpCode(scan)),
  });

  function handleResult(serial) {
    if (serial) {
      haptics.signalSuccess();
      onSerialScanned(serial);
    } else {
      haptics.signalWarning();
    }
  }

  return {
    // A callback that is passed to `mutate` does not run once the sheet has closed.
    handleScan: (scan) => mutate(scan, { onSuccess: handleResult }),
    isSerialMissing: data === null,
  };
}
