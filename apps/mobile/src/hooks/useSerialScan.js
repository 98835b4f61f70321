import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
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
  const isMounted = useRef(false);
  const { mutate, data, error } = useMutation({
    mutationFn: resolveSerial,
    // A label has several codes, and a callback passed to `mutate` runs only for the last one.
    onSettled: handleResult,
  });

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function handleResult(serial) {
    if (!isMounted.current) {
      return;
    }
    if (serial) {
      haptics.signalSuccess();
      onSerialScanned(serial);
    } else {
      haptics.signalWarning();
    }
  }

  return {
    handleCode: mutate,
    isSerialMissing: data === null,
    error,
  };
}
