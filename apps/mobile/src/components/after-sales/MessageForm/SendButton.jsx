import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText/AppText';
import { ProgressBar } from '../../ui/ProgressBar/ProgressBar';
import { FormSubmitButton } from '../../ui/SubmitButton/SubmitButton';
import { UploadGuard } from './UploadGuard';

/** Sends a message `form`, and shows the upload progress of its photos. */
export function SendButton({ form }) {
  const { t } = useTranslation();
  const { photos, uploadFraction, isSubmitting } = form;
  const progressText = t('tickets.uploading', { percentage: Math.floor(uploadFraction * 100) });

  return (
    <>
      {isSubmitting && photos.items.length > 0 && (
        <>
          <AppText aria-hidden variant="metadata" color="muted">
            {progressText}
          </AppText>
          <ProgressBar fraction={uploadFraction} label={progressText} />
        </>
      )}
      {isSubmitting && <UploadGuard />}
      <FormSubmitButton
        form={form}
        icon="send-outline"
        label={t('common.send')}
        isDisabled={photos.isAdding}
      />
    </>
  );
}
