import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announceMessage } from '../../components/ui/LiveRegion/announcements';
import { useCodeLookup } from '../../hooks/useCodeLookup';
import { useScanActions, useStoredScans } from '../../hooks/useScans';
import { useDevice } from '../../providers/DeviceProvider';

/** Replaces `unreachable` once the background synchronization has the server's answer. */
function applyStoredResult(scan, storedScans) {
  const storedScan =
    scan?.outcome === 'unreachable' && storedScans.find(({ id }) => id === scan.id);
  if (!storedScan || (storedScan.pendingSync && !storedScan.errorCode)) {
    return scan;
  }
  return { ...scan, ...storedScan, outcome: storedScan.product ? 'resolved' : 'unknown' };
}

/**
 * Looks scans up concurrently, so that a parcel label does not delay the product's own label.
 * `scan` is the latest one without an open product, and `ambiguousScan` awaits the user's choice.
 */
export function useScanHandler() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const lookUpCode = useCodeLookup();
  const { recordScan, identifyScan, synchronizeScans } = useScanActions();
  const storedScans = useStoredScans().items;
  const [scan, setScan] = useState(null);
  const [ambiguousScan, setAmbiguousScan] = useState(null);
  const latestRequest = useRef(null);

  function openProduct({ product, serialRecord, serial }) {
    setScan(null);
    setAmbiguousScan(null);
    navigation.navigate('ProductDetail', {
      materialNumber: product.materialNumber,
      serialRecord,
      scannedSerial: serial,
    });
  }

  function presentResult(result) {
    const { product, sparePart, alternativeProducts } = result;
    if (!product && !sparePart) {
      haptics.signalWarning();
      return;
    }
    haptics.signalSuccess();
    if (alternativeProducts?.length > 0) {
      setAmbiguousScan(result);
      return;
    }
    announceMessage(t('scan.found', { name: (product ?? sparePart).name }));
    if (sparePart) {
      navigation.navigate('SparePartDetail', { partNumber: sparePart.partNumber });
    } else {
      openProduct(result);
    }
  }

  async function lookUpScan(request) {
    latestRequest.current = request;
    setScan({ ...request, outcome: 'loading' });
    const result = await lookUpCode(request);
    if (latestRequest.current !== request && latestRequest.current.id === request.id) {
      // The camera has read the serial of the same label in the meantime.
      return result.outcome;
    }

    const nextScan = result.product || result.sparePart ? null : result;
    setScan((latestScan) => (latestScan?.id === request.id ? nextScan : latestScan));
    const isAmbiguous = result.alternativeProducts?.length > 0;
    if (result.product && !isAmbiguous) {
      identifyScan(request.id, result.product, result.serialRecord);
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
    openProduct({ ...ambiguousScan, product });
  }

  return {
    scan: applyStoredResult(scan, storedScans),
    ambiguousScan,
    handleScan: (newScan) => lookUpScan({ ...newScan, ...recordScan(newScan) }),
    retryScan: () => lookUpScan(latestRequest.current),
    dismissScan: () => setScan(null),
    openProduct,
    chooseProduct,
    closeChoice,
  };
}
