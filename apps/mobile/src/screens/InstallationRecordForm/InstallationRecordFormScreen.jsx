import { Screen } from '../../components/ui/Screen/Screen';
import { getRecordDraftKey } from '../../utils/installationRecords';
import { RecordForm } from './components/RecordForm';

/** Corrects the parameter `record`, or creates one for the optional `product` and `serial`. */
export function InstallationRecordFormScreen({ route: { params = {} } }) {
  return (
    <Screen>
      <RecordForm key={getRecordDraftKey(params)} {...params} />
    </Screen>
  );
}
