import { useTranslation } from 'react-i18next';
import { useFileSharing } from '../../../hooks/useFiles';
import { Button } from '../../ui/Button/Button';
import { ErrorNotice } from '../../ui/ErrorNotice/ErrorNotice';

/** `title` names the shared file. */
export function ShareFileButton({ url, title }) {
  const { t } = useTranslation();
  const { shareFile, isPending, error } = useFileSharing();

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('common.share')}
        isLoading={isPending}
        onPress={() => shareFile({ url, title })}
      />
    </>
  );
}
