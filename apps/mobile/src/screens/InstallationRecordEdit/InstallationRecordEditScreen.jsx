import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { QueuedFormActions } from '../../components/after-sales/QueuedFormActions/QueuedFormActions';
import { SyncStateNotice } from '../../components/after-sales/SyncStateNotice/SyncStateNotice';
import { SerialField } from '../../components/catalog/SerialField/SerialField';
import { AppText } from '../../components/ui/AppText/AppText';
import { DraftNotice } from '../../components/ui/DraftNotice/DraftNotice';
import { DateField } from '../../components/ui/Field/DateField';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { getSerialLookupOptions } from '../../hooks/serialLookupOptions';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useProjectRecord } from '../../hooks/useProjects';
import { recordSchema, serialRecordSchema } from '../../validation/project.schemas';

function RecordForm({ project, record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { updateRecord } = useProjectActions();
  const { serial, installDate, product, productionDate, errorCode } = record;
  const form = useDraftForm({
    draftKey: `installationRecord.${record.id}`,
    initialValues: { serial: serial ?? '', scannedSerial: serial ?? '', installDate },
    schema: product ? recordSchema : serialRecordSchema,
    onSubmit: saveChanges,
    onSuccess: () => navigation.goBack(),
  });
  const isReasonAtField = isOnline && errorCode === 'SERIAL_NOT_FOUND';
  const hasStoredSerial = form.values.serial === serial;

  function saveChanges({ changes }) {
    if (Object.keys(changes).length > 0 || errorCode) {
      updateRecord(project, record, changes);
    }
  }

  return (
    <>
      <DraftNotice form={form} />
      {errorCode && !isReasonAtField && !form.hasDraft && <SyncStateNotice errorCode={errorCode} />}
      <SerialField
        form={form}
        getLookupOptions={getSerialLookupOptions}
        expectedProduct={product}
      />
      {product && (
        <AppText variant="metadata" color="muted">
          {t('installationRecordForm.serialHint')}
        </AppText>
      )}
      <DateField
        form={form}
        name="installDate"
        label={t('warranties.installDate')}
        minimumDate={productionDate && hasStoredSerial ? parseISO(productionDate) : undefined}
        maximumDate={new Date()}
      />
      <QueuedFormActions form={form} label={t('installationRecordForm.submit')} />
    </>
  );
}

export function InstallationRecordEditScreen({ route }) {
  const recordQuery = useProjectRecord(route.params);

  return <QueryScreen query={recordQuery}>{(data) => <RecordForm {...data} />}</QueryScreen>;
}
