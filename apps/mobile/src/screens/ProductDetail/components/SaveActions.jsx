import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice/ErrorNotice';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  useLibraryActions,
  useSavedEntries,
  useSavedEntry,
  useSaveJob,
} from '../../../hooks/useLibrary';
import { calculateExcessBytes, MAX_LIBRARY_BYTES } from '../../../offline/library/librarySize';

/** Renders the save button, or the exceeded cap with the actions that resolve it. */
export function SaveActions({ product, includesVideos, onExcludeVideos }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFileSize } = useFormatters();
  const { saveProduct, changeSavedProduct } = useLibraryActions();
  const isOnline = useIsOnline();
  const savedEntries = useSavedEntries();
  const savedEntry = useSavedEntry(product.materialNumber);
  const job = useSaveJob(product.materialNumber);

  const excessBytes = calculateExcessBytes(savedEntries, product, includesVideos);
  const freeSpaceButton = (
    <Button
      variant="secondary"
      label={t('library.freeUpSpace')}
      onPress={() => navigation.navigate('OfflineLibrary')}
    />
  );

  if (excessBytes > 0) {
    const fitsWithoutVideos = calculateExcessBytes(savedEntries, product, false) === 0;
    return (
      <>
        <Notice
          tone="warning"
          title={t('library.capTitle')}
          message={t('library.capMessage', {
            limit: formatFileSize(MAX_LIBRARY_BYTES),
            excess: formatFileSize(excessBytes),
          })}
        />
        {fitsWithoutVideos && (
          <Button label={t('library.leaveOutVideos')} onPress={onExcludeVideos} />
        )}
        {freeSpaceButton}
      </>
    );
  }

  // The product fits now, so an earlier refusal by the cap no longer applies.
  const error = job?.error?.code === 'LIBRARY_FULL' ? null : job?.error;
  const isRemovingVideos = savedEntry?.includesVideos && !includesVideos;
  const needsConnection = !isOnline && !isRemovingVideos;
  const saveLabel = t(savedEntry ? 'library.saveChanges' : 'library.save');
  const saveSelection = savedEntry ? changeSavedProduct : saveProduct;

  return (
    <>
      {needsConnection ? (
        <Notice tone="neutral" message={t('library.needsConnection')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        icon="download-outline"
        label={error ? t('common.retry') : saveLabel}
        isLoading={Boolean(job) && !job.error}
        isDisabled={needsConnection}
        onPress={() => {
          saveSelection(product, includesVideos);
        }}
      />
      {error?.code === 'STORAGE_FULL' && freeSpaceButton}
    </>
  );
}
