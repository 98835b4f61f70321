import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GrantCard } from '../../../components/after-sales/GrantCard/GrantCard';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';
import { countRemainingGrantDays, getLastGrantDate } from '../../../utils/installDate';

/** The record's warranty extension, or an owner's next step towards one. */
export function RecordWarranty({ project, record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useCurrentUser().role === 'owner';
  const { installDate, warrantyId } = record;

  if (record.isExtended) {
    return (
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          tone="success"
          title={t('installationRecord.extended')}
          subtitle={!warrantyId && t('installationRecord.otherCompany')}
          onPress={
            isOwner && warrantyId
              ? () => navigation.navigate('WarrantyDetail', { warrantyId })
              : undefined
          }
        />
      </ListGroup>
    );
  }
  if (!isOwner || !project.consumerName) {
    return null;
  }
  if (countRemainingGrantDays(installDate) < 0) {
    const lastGrantDate = getLastGrantDate(installDate);
    return <Notice tone="neutral" message={t('installationRecord.expired', { lastGrantDate })} />;
  }
  return record.serial ? (
    <GrantCard records={[record]} />
  ) : (
    <Notice tone="neutral" message={t('installationRecord.serialNeeded')} />
  );
}
