import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ConsumerCard } from '../../../components/after-sales/ConsumerCard/ConsumerCard';
import { GrantDeadlinePill } from '../../../components/after-sales/GrantDeadlinePill/GrantDeadlinePill';
import { Pill } from '../../../components/ui/Pill/Pill';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { isRecordExtendable } from '../../../utils/installationRecords';

function RecordPill({ record, showsDeadline }) {
  const { t } = useTranslation();

  if (record.errorCode) {
    return (
      <Pill tone="danger" icon="alert-circle-outline" label={t('installationRecords.rejected')} />
    );
  }
  if (record.pendingSync) {
    return <Pill icon="cloud-upload-outline" label={t('installationRecords.pending')} />;
  }
  if (record.isExtended) {
    return (
      <Pill
        tone="success"
        icon="shield-checkmark-outline"
        label={t('installationRecords.extended')}
      />
    );
  }
  return (
    showsDeadline &&
    isRecordExtendable(record) && <GrantDeadlinePill installDate={record.installDate} />
  );
}

export function RecordCard({ record, showsDeadline, onPress }) {
  const rejectionReason = useErrorMessage(record.errorCode && { code: record.errorCode });

  return (
    <ConsumerCard
      consumerName={record.consumerName}
      // Only the server knows the product of a serial that was typed into the blank form.
      product={record.product ?? { name: record.serial }}
      date={record.installDate}
      pill={<RecordPill record={record} showsDeadline={showsDeadline} />}
      onPress={onPress}
    >
      {rejectionReason && (
        <AppText variant="metadata" color="danger">
          {rejectionReason}
        </AppText>
      )}
    </ConsumerCard>
  );
}
