import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button/Button';
import { SafetyNoticeCard } from '../../../components/catalog/SafetyNoticeCard/SafetyNoticeCard';
import { matchSafetyNotice } from '../../../utils/matchSafetyNotice';
import { formatProductName } from '../../../utils/productNames';

function ProductNotice({ notice, product, serialRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serial, productionDate } = serialRecord ?? {};
  const match = matchSafetyNotice(notice, productionDate);

  if (match === 'unaffected') {
    return null;
  }
  return (
    <SafetyNoticeCard
      notice={notice}
      subtitle={formatProductName(product)}
      summary={t(`safetyNotice.${serial ? 'serialMatches' : 'productMatches'}.${match}`, {
        serial,
      })}
    >
      <Button
        variant="secondary"
        label={t('safetyNotice.checkInstallations')}
        onPress={() => navigation.navigate('SafetyNotice', { noticeId: notice.id }, { pop: true })}
      />
    </SafetyNoticeCard>
  );
}

export function SafetyNotices({ product, serialRecord }) {
  return product.safetyNotices.map((notice) => (
    <ProductNotice key={notice.id} notice={notice} product={product} serialRecord={serialRecord} />
  ));
}
