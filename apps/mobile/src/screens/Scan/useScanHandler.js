import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announceMessage } from '../../components/ui/LiveRegion/announcements';
import { useCodeLookup } from '../../hooks/useCodeLookup';
import { useScanActions, useScanNavigation, useStoredScans } from '../../hooks/useScans';
import { useDevice } from '../../providers/DeviceProvider';
import { listProductChoices } from '../../utils/listProductChoices';
import { formatProductName } from '../../utils/productNames';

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
  const { recordScan, sendScan, sendChoice, discardScan } = useScanActions();
  const openProduct = useScanNavigation();
  const storedScans = useStoredScans().items;
  const [scan, setScan] = useState(null);
  const [ambiguousScan, setAmbiguousScan] = useState(null);
  const latestRequest = useRef(null);

  function openResult(result) {
    setScan(null);
    if (listProductChoices(result).length > 0) {
      setAmbiguousScan(result);
      return;
    }
    setAmbiguousScan(null);
    announceMessage(
      t('scan.found', { name: formatProductName(result.sparePart ?? result.product) }),
    );
    if (result.sparePart) {
      navigation.navigate('SparePartDetail', { partNumber: result.sparePart.partNumber });
    } else {
      openProduct(result);
    }
  }

  async function lookUpScan(request) {
    latestRequest.current = request;
    setScan({ ...request, outcome: 'loading' });
    const result = { ...(await lookUpCode(request)), at: request.at };
    if (latestRequest.current !== request && latestRequest.current.id === request.id) {
      // The camera has read the serial of the same label in the meantime.
      return result.outcome;
    }

    if (result.sparePart) {
      discardScan(request.id);
    } else {
      sendScan(result);
    }
    const isFound = Boolean(result.product ?? result.sparePart);
    const nextScan = isFound ? null : result;
    setScan((latestScan) => (latestScan?.id === request.id ? nextScan : latestScan));
    if (navigation.isFocused() && isFound) {
      haptics.signalSuccess();
      openResult(result);
    } else if (navigation.isFocused()) {
      haptics.signalWarning();
    }
    return result.outcome;
  }

  function handleScan(newScan) {
    const { id, at } = recordScan(newScan);
    return lookUpScan({ ...newScan, id, at });
  }

  function chooseProduct(product) {
    sendChoice(ambiguousScan, product);
    setAmbiguousScan(null);
    openProduct({ ...ambiguousScan, product });
  }

  return {
    scan: applyStoredResult(scan, storedScans),
    ambiguousScan,
    handleScan,
    retryScan: () => lookUpScan(latestRequest.current),
    dismissScan: () => setScan(null),
    openResult,
    chooseProduct,
    closeChoice: () => setAmbiguousScan(null),
  };
}
