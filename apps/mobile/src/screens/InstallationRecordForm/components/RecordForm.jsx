import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { ConsumerFields } from '../../../components/after-sales/ConsumerFields/ConsumerFields';
import { DiscardDraftButton } from '../../../components/ui/DiscardDraftButton/DiscardDraftButton';
import { ErrorNotice } from '../../../components/ui/ErrorNotice/ErrorNotice';
import { DateField } from '../../../components/ui/Field/DateField';
import { TextField } from '../../../components/ui/Field/TextField';
import { RecordSyncNotice } from '../../../components/after-sales/RecordSyncNotice/RecordSyncNotice';
import { SerialField } from '../../../components/catalog/SerialField/SerialField';
import { getRecordSerialLookupOptions } from '../../../hooks/useInstallationRecords';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRecordForm } from '../useRecordForm';

export function RecordForm({ record, serial, product = record?.product }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useRecordForm({ record, serial, product });
  const isReasonAtField = isOnline && record?.errorCode === 'SERIAL_NOT_FOUND';

  return (
    <>
      {record?.errorCode && !isReasonAtField && <RecordSyncNotice record={record} />}
      <SerialField
        form={form}
        getLookupOptions={getRecordSerialLookupOptions}
        expectedProduct={product}
      />
      <DateField
        form={form}
        name="installDate"
        label={t('warranties.installDate')}
        maximumDate={new Date()}
      />
      <ConsumerFields
        form={form}
        emailHint={t('installationRecordForm.consumerEmailHint')}
        isEmailOptional
      />
      <TextField
        form={form}
        name="note"
        label={t('installationRecord.note')}
        placeholder={t('installationRecordForm.notePlaceholder')}
        isOptional
        multiline
      />
      <ErrorNotice error={form.submitError} />
      <Button label={t('installationRecordForm.submit')} onPress={form.submitForm} />
      {!isOnline && (
        <AppText variant="metadata" color="muted" align="center">
          {t('installationRecordForm.offlineHint')}
        </AppText>
      )}
      {form.hasDraft && (
        <DiscardDraftButton
          form={form}
          message={t(
            record ? 'installationRecordForm.discardChanges' : 'warrantyForm.discardMessage',
          )}
        />
      )}
    </>
  );
}
