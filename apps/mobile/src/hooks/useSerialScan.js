import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../providers/DeviceProvider';
import { lookUpProduct } from '../services/products.service';
import { parseScanCode } from '../utils/parseScanCode';

const LOOKUP_TIMEOUT_MS = 3000;

/**
 * Resolves to null for a product's code without a known serial. Only the server can tell a numeric
 * serial from a GTIN, or check that a serial belongs to its GTIN, so it decides when reachable.
 */
async function resolveSerial(code) {
  const { gtin, serial } = parseScanCode(code);
  try {
    const { serialRecord } = await lookUpProduct(
      { code, gtin, serial },
      { timeout: LOOKUP_TIMEOUT_MS },
    );
    return serialRecord?.serial ?? null;
  } catch (error) {
    if (error.isUnreachable) {
      return gtin ? serial : code;
    }
    throw error;
  }
}

export function useSerialScan(onSerialScanned) {
  const { haptics } = useDevice();
  const { mutate, data, error } = useMutation({ mutationFn: resolveSerial });

  function handleResult(serial) {
    if (serial) {
      haptics.signalSuccess();
      onSerialScanned(serial);
    } else {
      haptics.signalWarning();
    }
  }

  return {
    handleCode: (code) => mutate(code, { onSettled: handleResult }),
    isSerialMissing: data === null,
    error,
  };
}
