import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { Notice } from '../../ui/Notice/Notice';

/** Says why the server lacks `record`, a queued installation record. */
export function RecordSyncNotice({ record: { errorCode } }) {
  const { t } = useTranslation();
  const rejectionReason = useErrorMessage(errorCode && { code: errorCode });

  return rejectionReason ? (
    <Notice tone="danger" title={t('installationRecords.rejected')} message={rejectionReason} />
  ) : (
    <Notice
      icon="cloud-upload-outline"
      title={t('installationRecord.pendingTitle')}
      message={t('installationRecord.pendingMessage')}
    />
  );
}
