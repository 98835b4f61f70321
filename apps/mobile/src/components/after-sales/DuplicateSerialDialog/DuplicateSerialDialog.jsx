import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProjectActions } from '../../../hooks/useProjectActions';
import { useStoredProjects } from '../../../hooks/useProjects';
import { findProjectWithSerial } from '../../../utils/projects';
import { ConfirmDialog } from '../../ui/ConfirmDialog/ConfirmDialog';

export function isDuplicateRecord(record) {
  return record.errorCode === 'SERIAL_ALREADY_RECORDED';
}

/** Asks whether to keep the just added `record`, whose serial the company has already recorded. */
export function DuplicateSerialDialog({ project, record }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const storedProjects = useStoredProjects();
  const { updateRecord, discardChanges } = useProjectActions();
  const otherName = findProjectWithSerial(storedProjects, record)?.consumerName;
  return (
    <ConfirmDialog
      isVisible={isFocused}
      title={t('duplicateSerial.title')}
      message={t(otherName ? 'duplicateSerial.message' : 'duplicateSerial.unnamedMessage', {
        serial: record.serial,
        name: otherName,
      })}
      confirmLabel={t('duplicateSerial.confirm')}
      onConfirm={() => updateRecord(project, record, { rejectsDuplicate: false })}
      onCancel={() => discardChanges((change) => change.recordId === record.id)}
    />
  );
}
