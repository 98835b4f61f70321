import { useTranslation } from 'react-i18next';
import { useLibraryActions } from '../../../hooks/useLibrary';
import { formatProductName } from '../../../utils/productNames';
import { ConfirmDialog } from '../../ui/ConfirmDialog/ConfirmDialog';

/** Visible while `entry` is set. */
export function DeleteSavedProductDialog({ entry, onClose }) {
  const { t } = useTranslation();
  const { deleteSavedProduct } = useLibraryActions();

  function handleConfirm() {
    deleteSavedProduct(entry.materialNumber);
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={Boolean(entry)}
      isDestructive
      title={t('library.deleteTitle')}
      message={t('library.deleteMessage', { name: entry && formatProductName(entry) })}
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
