import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useSavedEntry } from '../../../hooks/useLibrary';

export function RemovalNotice({ materialNumber }) {
  const { t } = useTranslation();
  const savedEntry = useSavedEntry(materialNumber);

  return savedEntry?.isRemoved ? (
    <Notice tone="warning" title={t('library.removed')} message={t('library.removedMessage')} />
  ) : null;
}
