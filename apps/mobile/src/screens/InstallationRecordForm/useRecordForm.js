import { useNavigation } from '@react-navigation/native';
import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRecordActions } from '../../hooks/useInstallationRecords';
import { useDevice } from '../../providers/DeviceProvider';
import { getRecordDraftKey, pickRecordFields } from '../../utils/installationRecords';
import { installationRecordSchema } from '../../validation/installationRecord.schemas';

function createInitialValues(record, serial) {
  const fields = pickRecordFields(
    record ?? { serial, installDate: formatISO(new Date(), { representation: 'date' }) },
  );
  return { ...fields, scannedSerial: fields.serial };
}

export function useRecordForm({ record, serial, product }) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { createRecord, correctRecord } = useRecordActions();
  const [initialValues] = useState(() => createInitialValues(record, serial));

  /** The draft's idempotency key becomes the ID, so that one draft never creates two records. */
  function saveRecord({ values: fields, idempotencyKey }) {
    if (record) {
      correctRecord(record, fields);
      return record.id;
    }
    createRecord({ ...fields, id: idempotencyKey, product });
    return idempotencyKey;
  }

  function showRecord(recordId) {
    haptics.signalSuccess();
    if (record) {
      navigation.goBack();
    } else {
      navigation.replace('InstallationRecordDetail', { recordId });
    }
  }

  const form = useDraftForm({
    draftKey: getRecordDraftKey({ record, serial, product }),
    initialValues,
    schema: installationRecordSchema,
    onSubmit: saveRecord,
    onSuccess: showRecord,
  });

  return {
    ...form,
    // Saving is instant, so the second tap of a double tap arrives while the screen closes.
    submitForm: () => navigation.isFocused() && form.submitForm(),
  };
}
