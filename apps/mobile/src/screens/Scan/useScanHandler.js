import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCodeLookup, useScanActions, useStoredScans } from '../../hooks/useScans';
import { useDevice } from '../../providers/DeviceProvider';
import { parseScanCode } from '../../utils/parseScanCode';

/** Replaces `unreachable` once the background synchronization has the server's answer. */
function applyStoredResult(scan, storedScans) {
  const storedScan =
    scan?.outcome === 'unreachable' && storedScans.find(({ id }) => id === scan.id);
  if (!storedScan || (storedScan.pendingSync && !storedScan.errorCode)) {
    return scan;
  }
  return { ...storedScan, outcome: storedScan.product ? 'resolved' : 'unknown' };
}

/**
 * Looks codes up concurrently, so that a courier label does not delay the product's own code.
 * `scan` is the latest one without an open product, and `ambiguousScan` awaits the user's choice.
 */
export function useScanHandler() {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const lookUpCode = useCodeLookup();
  const { recordScan, identifyScan, synchronizeScans } = useScanActions();
  const storedScans = useStoredScans().items;
  const [scan, setScan] = useState(null);
  const [ambiguousScan, setAmbiguousScan] = useState(null);

  function openProduct({ materialNumber }, serialRecord = null, code = '') {
    setScan(null);
    setAmbiguousScan(null);
    navigation.navigate('ProductDetail', {
      materialNumber,
      serialRecord,
      scannedSerial: parseScanCode(code).serial,
    });
  }

  function presentResult(result) {
    if (result.outcome !== 'found') {
      haptics.signalWarning();
      return;
    }
    haptics.signalSuccess();
    if (result.alternativeProducts.length > 0) {
      setAmbiguousScan(result);
    } else {
      openProduct(result.product, result.serialRecord, result.code);
    }
  }

  async function lookUpScan({ id, code }) {
    setScan({ id, code, outcome: 'loading' });
    const result = { id, ...(await lookUpCode(code)) };
    const isFound = result.outcome === 'found';
    const isAmbiguous = isFound && result.alternativeProducts.length > 0;

    const nextScan = isFound ? null : result;
    setScan((latestScan) => (latestScan?.id === id ? nextScan : latestScan));
    if (isFound && !isAmbiguous) {
      identifyScan(id, result.product, result.serialRecord);
    }
    if (!isAmbiguous) {
      synchronizeScans();
    }
    if (navigation.isFocused()) {
      presentResult(result);
    }
    return result.outcome;
  }

  function closeChoice() {
    setAmbiguousScan(null);
    synchronizeScans();
  }

  function chooseProduct(product) {
    identifyScan(ambiguousScan.id, product, null);
    closeChoice();
    openProduct(product, null, ambiguousScan.code);
  }

  return {
    scan: applyStoredResult(scan, storedScans),
    ambiguousScan,
    handleCode: (code) => lookUpScan(recordScan(code)),
    retryScan: () => lookUpScan(scan),
    dismissScan: () => setScan(null),
    openProduct,
    chooseProduct,
    closeChoice,
  };
}
