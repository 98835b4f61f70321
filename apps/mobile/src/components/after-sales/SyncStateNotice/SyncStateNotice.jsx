import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { Notice } from '../../ui/Notice/Notice';

/** Says that a change is not on the server yet, or with `errorCode` why it was rejected. */
export function SyncStateNotice({ errorCode }) {
  const { t } = useTranslation();
  const rejectionReason = useErrorMessage(errorCode && { code: errorCode });

  return rejectionReason ? (
    <Notice tone="danger" title={t('projects.rejected')} message={rejectionReason} />
  ) : (
    <Notice
      icon="cloud-upload-outline"
      title={t('projects.pendingTitle')}
      message={t('projects.pendingMessage')}
    />
  );
}
