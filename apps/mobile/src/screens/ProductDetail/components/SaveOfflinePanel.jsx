import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button/Button';
import { ChoiceRow } from '../../../components/ui/ChoiceRow/ChoiceRow';
import { DeleteSavedProductDialog } from '../../../components/catalog/DeleteSavedProductDialog/DeleteSavedProductDialog';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import { SaveProgress } from '../../../components/catalog/SaveProgress/SaveProgress';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLibraryActions, useSavedEntry, useSaveJob } from '../../../hooks/useLibrary';
import { calculateProductSize, sumSizeBytes } from '../../../offline/library/librarySize';
import { listPlayableVideos } from '../../../utils/productMedia';
import { SaveActions } from './SaveActions';
import { useStyles } from './SaveOfflinePanel.styles';

export function SaveOfflinePanel({ product }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatFileSize } = useFormatters();
  const { cancelSave } = useLibraryActions();
  const savedEntry = useSavedEntry(product.materialNumber);
  const job = useSaveJob(product.materialNumber);
  const [includesVideos, setIncludesVideos] = useState(
    (job ?? savedEntry)?.includesVideos ?? false,
  );
  const [entryToDelete, setEntryToDelete] = useState(null);

  const videos = listPlayableVideos(product);
  const isSaving = Boolean(job) && !job.error;
  const isSelectionSaved = !job && savedEntry?.includesVideos === includesVideos;
  const summary = savedEntry
    ? {
        icon: 'checkmark-circle-outline',
        tone: 'success',
        title: t('library.availableOffline'),
        subtitle: t('library.sizeAndDate', {
          size: formatFileSize(savedEntry.sizeBytes),
          date: formatDate(savedEntry.savedAt),
        }),
      }
    : {
        icon: 'phone-portrait-outline',
        title: t('library.requiredSpace', {
          size: formatFileSize(calculateProductSize(product, includesVideos)),
        }),
        subtitle: t('library.contents'),
      };

  if (product.missingFileCounts) {
    return <Notice tone="neutral" message={t('library.needsConnection')} />;
  }
  return (
    <View style={styles.panel}>
      <ListGroup>
        <ListRow {...summary} subtitle={isSaving ? null : summary.subtitle}>
          {isSaving && <SaveProgress job={job} />}
        </ListRow>
        {videos.length > 0 && !savedEntry?.isRemoved && (
          <ChoiceRow
            role="checkbox"
            label={t('library.includeVideos')}
            description={t('library.videoSummary', {
              count: videos.length,
              size: formatFileSize(sumSizeBytes(videos)),
            })}
            isSelected={includesVideos}
            isDisabled={isSaving}
            onPress={() => setIncludesVideos(!includesVideos)}
          />
        )}
      </ListGroup>
      {!isSelectionSaved && (
        <SaveActions
          product={product}
          includesVideos={includesVideos}
          onExcludeVideos={() => setIncludesVideos(false)}
        />
      )}
      {job && (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => cancelSave(product.materialNumber)}
        />
      )}
      {isSelectionSaved && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={t('library.deleteCopy')}
          onPress={() => setEntryToDelete(savedEntry)}
        />
      )}
      <DeleteSavedProductDialog entry={entryToDelete} onClose={() => setEntryToDelete(null)} />
    </View>
  );
}
