import { Screen } from '../../components/ui/Screen/Screen';
import { WarrantyForm } from './components/WarrantyForm';

/**
 * The optional parameter `initialValues` is `{serial, installDate, consumerName, consumerEmail}`.
 * Such a form has its own draft per serial, and leaves the draft of the empty form alone.
 */
export function WarrantyFormScreen({ route }) {
  const { serial, installDate, consumerName, consumerEmail } = route.params?.initialValues ?? {};
  const draftKey = route.params?.initialValues ? `warranty.prefilled.${serial}` : 'warranty';
  const initialValues = {
    serial: serial ?? '',
    scannedSerial: serial ?? '',
    installDate: installDate ?? '',
    consumerName: consumerName ?? '',
    consumerEmail: consumerEmail ?? '',
  };

  return (
    <Screen>
      <WarrantyForm key={draftKey} draftKey={draftKey} initialValues={initialValues} />
    </Screen>
  );
}
