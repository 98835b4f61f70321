import { useTranslation } from 'react-i18next';
import { ConsumerCard } from '../../../components/after-sales/ConsumerCard/ConsumerCard';
import { Pill } from '../../../components/ui/Pill/Pill';

export function WarrantyCard({ warranty, onPress }) {
  const { t } = useTranslation();

  return (
    <ConsumerCard
      consumerName={warranty.consumerName}
      product={warranty.product}
      date={warranty.grantedAt}
      pill={
        warranty.state === 'voided' ? (
          <Pill label={t('warranties.voided')} />
        ) : (
          <Pill label={t('warranties.extraYears', { count: warranty.extraYears })} tone="success" />
        )
      }
      onPress={onPress}
    />
  );
}
