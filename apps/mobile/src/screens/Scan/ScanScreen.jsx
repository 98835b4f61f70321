import { useTranslation } from 'react-i18next';
import { BarcodeCamera } from '../../components/BarcodeCamera/BarcodeCamera';
import { Screen } from '../../components/Screen/Screen';
import { ProductChoiceSheet } from './components/ProductChoiceSheet';
import { ScanStatus } from './components/ScanStatus';
import { SerialEntry } from './components/SerialEntry';
import { useScanHandler } from './useScanHandler';

export function ScanScreen() {
  const { t } = useTranslation();
  const { scan, handleCode, openProduct, dismissScan } = useScanHandler();
  const isChoosingProduct = scan?.outcome === 'found';

  return (
    <Screen title={t('tabs.scan')}>
      <BarcodeCamera onCodeScanned={(code) => !isChoosingProduct && handleCode(code)} />
      {scan && <ScanStatus scan={scan} onRetry={() => handleCode(scan.code)} />}
      <SerialEntry onSubmit={handleCode} />
      {isChoosingProduct && (
        <ProductChoiceSheet
          products={[scan.product, ...scan.alternativeProducts]}
          onSelect={openProduct}
          onClose={dismissScan}
        />
      )}
    </Screen>
  );
}
