import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { Pill } from '../../../components/ui/Pill/Pill';
import { ProductRow } from '../../../components/catalog/ProductRow/ProductRow';
import { SaveProgress } from '../../../components/catalog/SaveProgress/SaveProgress';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLibraryActions, useSavedEntry, useSaveJob } from '../../../hooks/useLibrary';
import { formatProductName } from '../../../utils/productNames';
import { RetryRow } from './RetryRow';

/** A product that is saved, is being saved, or whose save has failed. */
export function SavedProductRow({ product, onPress, onDelete }) {
  const { materialNumber } = product;
  const name = formatProductName(product);
  const { t } = useTranslation();
  const { formatDate, formatFileSize } = useFormatters();
  const { cancelSave, retrySave } = useLibraryActions();
  const entry = useSavedEntry(materialNumber);
  const job = useSaveJob(materialNumber);

  const action = entry ? (
    <IconButton
      icon="trash-outline"
      label={t('library.deleteProduct', { name })}
      onPress={() => onDelete(entry)}
    />
  ) : (
    <IconButton
      icon="close"
      label={t('library.cancelSave', { name })}
      onPress={() => cancelSave(materialNumber)}
    />
  );

  return (
    <ListGroup>
      <ProductRow product={product} action={action} onPress={onPress}>
        {entry && (
          <AppText variant="metadata" color="muted">
            {t('library.sizeAndDate', {
              size: formatFileSize(entry.sizeBytes),
              date: formatDate(entry.savedAt),
            })}
          </AppText>
        )}
        {entry?.isRemoved && <Pill tone="warning" label={t('library.removed')} />}
        {entry?.hasSafetyNotice && <Pill tone="danger" label={t('safetyNotice.title')} />}
        {job && !job.error && <SaveProgress job={job} />}
        {job?.error && (
          <Pill
            tone={entry ? 'warning' : 'danger'}
            label={t(entry ? 'library.updateFailed' : 'library.saveFailed')}
          />
        )}
      </ProductRow>
      {job?.error && <RetryRow error={job.error} onRetry={() => retrySave(job)} />}
    </ListGroup>
  );
}
