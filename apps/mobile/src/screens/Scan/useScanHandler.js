import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCodeLookup } from '../../hooks/useScans';
import { useDevice } from '../../providers/DeviceProvider';

/** Looks codes up concurrently, so that a courier label does not delay the product's own code. */
export function useScanHandler() {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const lookUpCode = useCodeLookup();
  const [scan, setScan] = useState(null);

  function openProduct({ materialNumber }, serialRecord = null) {
    setScan(null);
    navigation.navigate('ProductDetail', { materialNumber, serialRecord });
  }

  async function handleCode(code) {
    setScan({ outcome: 'loading', code });
    const result = await lookUpCode(code);
    if (!navigation.isFocused()) {
      setScan(null);
      return;
    }

    if (result.outcome !== 'found') {
      haptics.signalWarning();
      setScan((latestScan) => (latestScan?.code === code ? result : latestScan));
      return;
    }

    haptics.signalSuccess();
    if (result.alternativeProducts.length > 0) {
      setScan(result);
    } else {
      openProduct(result.product, result.serialRecord);
    }
  }

  return { scan, handleCode, openProduct, dismissScan: () => setScan(null) };
}
