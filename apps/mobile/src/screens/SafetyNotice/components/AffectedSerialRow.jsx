import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';

export function AffectedSerialRow({ affectedSerial }) {
  const { serial, productionDate, installDate, consumerName, warrantyId } = affectedSerial;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();

  function openInstallation() {
    if (warrantyId) {
      navigation.navigate('WarrantyDetail', { warrantyId });
    } else {
      const recordId = affectedSerial.installationRecordId;
      navigation.navigate('InstallationRecordDetail', { recordId });
    }
  }

  return (
    <ListGroup>
      <ListRow title={consumerName ?? t('warranties.erasedConsumer')} onPress={openInstallation}>
        <AppText>
          {serial ? t('product.serial', { serial }) : t('installationRecord.noSerial')}
        </AppText>
        <AppText variant="metadata" color="muted">
          {t('safetyNotice.installDate', { installDate })}
        </AppText>
        <AppText variant="metadata" color={productionDate ? 'muted' : 'warning'}>
          {productionDate
            ? t('product.productionDate', { date: formatDate(productionDate) })
            : t('safetyNotice.unknownProductionDate')}
        </AppText>
      </ListRow>
    </ListGroup>
  );
}
