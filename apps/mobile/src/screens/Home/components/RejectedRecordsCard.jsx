import { InstallationRecordsShortcut } from '../../../components/after-sales/InstallationRecordsShortcut/InstallationRecordsShortcut';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { useQueuedRecordCounts } from '../../../hooks/useInstallationRecords';

/** A rejection arrives in the background, often long after the user has left the form. */
export function RejectedRecordsCard() {
  const { rejectedCount } = useQueuedRecordCounts();

  return (
    rejectedCount > 0 && (
      <ListGroup>
        <InstallationRecordsShortcut />
      </ListGroup>
    )
  );
}
