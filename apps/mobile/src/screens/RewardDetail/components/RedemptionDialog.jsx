import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog/ConfirmDialog';
import { DetailTable } from '../../../components/ui/DetailTable/DetailTable';
import { Notice } from '../../../components/ui/Notice/Notice';
import { getLoweredNextYearStatus } from '../../../utils/rewardRules';

export function RedemptionDialog({ reward, statusSummary, ...dialogProps }) {
  const { t } = useTranslation();
  const remainingPoints = statusSummary.points - reward.costPoints;
  const loweredStatus = getLoweredNextYearStatus(reward, statusSummary);
  const rows = [
    { label: t('rewards.cost'), value: t('common.points', { count: reward.costPoints }) },
    {
      label: t('rewards.remainingBalance'),
      // After an unknown outcome, the refetched balance may already lack the cost.
      value:
        !dialogProps.error?.isRetryable &&
        remainingPoints >= 0 &&
        t('common.points', { count: remainingPoints }),
    },
  ];

  return (
    <ConfirmDialog
      title={t('rewards.confirmTitle')}
      message={t('rewards.confirmMessage', { title: reward.title })}
      confirmLabel={t('rewards.confirm')}
      {...dialogProps}
    >
      <DetailTable rows={rows} />
      {loweredStatus && (
        <Notice
          tone="warning"
          title={t('rewards.lowersStatusTitle', {
            year: statusSummary.statusYear + 1,
            status: loweredStatus,
          })}
          message={t('rewards.lowersStatusMessage', { status: statusSummary.status })}
        />
      )}
    </ConfirmDialog>
  );
}
