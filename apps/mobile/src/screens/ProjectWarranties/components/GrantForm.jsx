import { useTranslation } from 'react-i18next';
import { AllowanceNotice } from '../../../components/after-sales/AllowanceNotice/AllowanceNotice';
import { UnitSafetyNotices } from '../../../components/catalog/UnitSafetyNotices/UnitSafetyNotices';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ChoiceRow } from '../../../components/ui/ChoiceRow/ChoiceRow';
import { DetailTable } from '../../../components/ui/DetailTable/DetailTable';
import { EMAIL_INPUT_PROPS, TextField } from '../../../components/ui/Field/TextField';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { Notice } from '../../../components/ui/Notice/Notice';
import { Screen } from '../../../components/ui/Screen/Screen';
import { Section } from '../../../components/ui/Section/Section';
import { FormSubmitButton } from '../../../components/ui/SubmitButton/SubmitButton';
import { useForm } from '../../../hooks/useForm';
import { useWarranties } from '../../../hooks/useWarranties';
import { useDevice } from '../../../providers/DeviceProvider';
import { formatProductName } from '../../../utils/productNames';
import { listExtendableRecords } from '../../../utils/projects';
import { createProjectGrantSchema } from '../../../validation/warranty.schemas';

export function GrantForm({ projectQuery, initialRecordIds, onGrant }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { data: allowance } = useWarranties();
  const project = projectQuery.data;
  const records = listExtendableRecords(project);
  const form = useForm({
    initialValues: { recordIds: initialRecordIds, consumerEmail: '' },
    schema: createProjectGrantSchema(project),
    onSubmit: (values) => onGrant({ ...values, recordIds: selectedIds }),
    onSuccess: () => haptics.signalSuccess(),
  });
  const selectedIds = records
    .map(({ id }) => id)
    .filter((id) => form.values.recordIds.includes(id));
  const excessCount = selectedIds.length - (allowance?.remainingCount ?? Infinity);
  // The server grants with the name and the dates that it holds.
  const hasUnsentChanges = [project, ...records].some((item) => item.pendingSync);

  function toggleRecord(recordId) {
    const otherIds = selectedIds.filter((id) => id !== recordId);
    form.setFieldValue(
      'recordIds',
      selectedIds.includes(recordId) ? otherIds : [...otherIds, recordId],
    );
  }

  const footer = (
    <>
      {hasUnsentChanges && (
        <Notice icon="cloud-upload-outline" message={t('projectWarranties.unsentChanges')} />
      )}
      {excessCount > 0 && allowance.remainingCount > 0 && (
        <Notice
          tone="warning"
          message={t('projectWarranties.overLimit', { count: allowance.remainingCount })}
        />
      )}
      <FormSubmitButton
        form={form}
        label={t('warrantyForm.confirm')}
        isDisabled={selectedIds.length === 0 || excessCount > 0 || hasUnsentChanges}
      />
    </>
  );

  return (
    <Screen query={projectQuery} footer={footer}>
      {records.map((record) => (
        <UnitSafetyNotices key={record.id} unit={record} />
      ))}
      <DetailTable
        rows={[
          {
            label: t('warranties.consumer'),
            value: project.consumerName ?? t('warranties.erasedConsumer'),
          },
          { label: t('warranties.email'), value: project.consumerEmail },
        ]}
      />
      {!project.consumerEmail && (
        <TextField
          form={form}
          name="consumerEmail"
          label={t('warrantyForm.consumerEmail')}
          hint={t('warrantyForm.consumerEmailHint')}
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
          returnKeyType="done"
        />
      )}
      {allowance && <AllowanceNotice allowance={allowance} />}
      <Section
        title={t('projectWarranties.selection', {
          selectedCount: selectedIds.length,
          totalCount: records.length,
        })}
      >
        {records.length > 0 && (
          <ListGroup>
            {records.map(({ id, product, serial, installDate }) => (
              <ChoiceRow
                key={id}
                role="checkbox"
                label={
                  product ? formatProductName(product) : t('installationRecord.unknownProduct')
                }
                description={`${serial}\n${t('safetyNotice.installDate', { installDate })}`}
                isSelected={selectedIds.includes(id)}
                isDisabled={form.isSubmitting}
                onPress={() => toggleRecord(id)}
              />
            ))}
          </ListGroup>
        )}
        <AppText variant="metadata" color="muted">
          {t('warrantyForm.confirmMessage')}
        </AppText>
      </Section>
    </Screen>
  );
}
