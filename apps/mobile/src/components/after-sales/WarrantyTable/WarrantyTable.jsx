import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { DetailTable } from '../../ui/DetailTable/DetailTable';

/** The four entries of the warranty form, before or after the grant. */
export function WarrantyTable({ warranty }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <DetailTable
      rows={[
        { label: t('warranties.serial'), value: warranty.serial },
        { label: t('warranties.installDate'), value: formatDate(warranty.installDate) },
        { label: t('warranties.consumer'), value: warranty.consumerName },
        { label: t('warranties.email'), value: warranty.consumerEmail },
      ]}
    />
  );
}
