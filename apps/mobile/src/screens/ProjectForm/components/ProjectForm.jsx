import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsumerFields } from '../../../components/after-sales/ConsumerFields/ConsumerFields';
import { QueuedFormActions } from '../../../components/after-sales/QueuedFormActions/QueuedFormActions';
import { SyncStateNotice } from '../../../components/after-sales/SyncStateNotice/SyncStateNotice';
import { DraftNotice } from '../../../components/ui/DraftNotice/DraftNotice';
import { TextField } from '../../../components/ui/Field/TextField';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { projectSchema } from '../../../validation/project.schemas';

/** `project` holds the current values, and the other props are those of `useDraftForm`. */
export function ProjectForm({ project, ...formOptions }) {
  const { t } = useTranslation();
  const addressInputRef = useRef(null);
  const form = useDraftForm({
    ...formOptions,
    schema: projectSchema,
    initialValues: {
      consumerName: project.consumerName ?? '',
      consumerEmail: project.consumerEmail ?? '',
      address: project.address ?? '',
      note: project.note ?? '',
    },
  });

  return (
    <>
      <DraftNotice form={form} />
      {project.errorCode && !form.hasDraft && <SyncStateNotice errorCode={project.errorCode} />}
      <ConsumerFields
        form={form}
        emailHint={t('projectForm.consumerEmailHint')}
        isEmailOptional
        nextInputRef={addressInputRef}
      />
      <TextField
        ref={addressInputRef}
        form={form}
        name="address"
        label={t('project.address')}
        placeholder={t('projectForm.addressPlaceholder')}
        isOptional
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <TextField
        form={form}
        name="note"
        label={t('project.note')}
        placeholder={t('projectForm.notePlaceholder')}
        isOptional
        multiline
      />
      <QueuedFormActions form={form} label={t('projectForm.submit')} />
    </>
  );
}
