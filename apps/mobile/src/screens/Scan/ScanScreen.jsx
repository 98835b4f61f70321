import { BarcodeCamera } from '../../components/catalog/BarcodeCamera/BarcodeCamera';
import { Screen } from '../../components/ui/Screen/Screen';
import { ProductChoiceSheet } from './components/ProductChoiceSheet';
import { ScanHeader } from './components/ScanHeader';
import { ScanStatus } from './components/ScanStatus';
import { SerialEntry } from './components/SerialEntry';
import { useScanHandler } from './useScanHandler';

export function ScanScreen({ navigation }) {
  const { scan, ambiguousScan, ...actions } = useScanHandler();

  return (
    <Screen>
      <ScanHeader onOpenHistory={() => navigation.navigate('ScanHistory')} />
      <BarcodeCamera onCodeScanned={(code) => !ambiguousScan && actions.handleCode(code)} />
      {scan && (
        <ScanStatus
          scan={scan}
          onRetry={actions.retryScan}
          onDismiss={actions.dismissScan}
          onOpenProduct={() => actions.openProduct(scan.product, scan.serialRecord)}
          onContactService={() => navigation.navigate('ContactService', { scannedCode: scan.code })}
        />
      )}
      <SerialEntry onSubmit={actions.handleCode} />
      {ambiguousScan && (
        <ProductChoiceSheet
          products={[ambiguousScan.product, ...ambiguousScan.alternativeProducts]}
          onSelect={actions.chooseProduct}
          onClose={actions.closeChoice}
        />
      )}
    </Screen>
  );
}
