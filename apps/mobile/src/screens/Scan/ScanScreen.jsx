import { BarcodeCamera } from '../../components/catalog/BarcodeCamera/BarcodeCamera';
import { CodeEntry } from '../../components/catalog/CodeEntry/CodeEntry';
import { ProductChoiceSheet } from '../../components/catalog/ProductChoiceSheet/ProductChoiceSheet';
import { Screen } from '../../components/ui/Screen/Screen';
import { useCodeEntry } from '../../hooks/useCodeEntry';
import { formatScanCode } from '../../utils/formatScanCode';
import { listProductChoices } from '../../utils/listProductChoices';
import { ScanHeader } from './components/ScanHeader';
import { ScanStatus } from './components/ScanStatus';
import { useScanHandler } from './useScanHandler';

export function ScanScreen({ navigation }) {
  const { scan, ambiguousScan, ...actions } = useScanHandler();
  const codeEntry = useCodeEntry(actions.handleScan);

  return (
    <Screen>
      <ScanHeader onOpenHistory={() => navigation.navigate('ScanHistory')} />
      <BarcodeCamera onLabelScanned={codeEntry.handleLabel} isPaused={Boolean(ambiguousScan)} />
      {scan && (
        <ScanStatus
          key={scan.id}
          scan={scan}
          onRetry={actions.retryScan}
          onDismiss={actions.dismissScan}
          onOpenProduct={() => actions.openResult(scan)}
          onContactService={() =>
            navigation.navigate('ContactService', { scannedCode: formatScanCode(scan) })
          }
        />
      )}
      <CodeEntry form={codeEntry.form} onSubmit={codeEntry.submitCode} />
      {ambiguousScan && (
        <ProductChoiceSheet
          products={listProductChoices(ambiguousScan)}
          onSelect={actions.chooseProduct}
          onClose={actions.closeChoice}
        />
      )}
    </Screen>
  );
}
