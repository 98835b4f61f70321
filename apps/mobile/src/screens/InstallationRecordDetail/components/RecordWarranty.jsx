import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { GrantDeadlinePill } from '../../../components/after-sales/GrantDeadlinePill/GrantDeadlinePill';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useStatusSummary } from '../../../hooks/useLoyalty';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';
import { countRemainingGrantDays, getLastGrantDate } from '../../../utils/installDate';

function GrantCard({ record: { serial, installDate, consumerName, consumerEmail } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lowestBenefit = useStatusSummary().data?.benefits.find(
    ({ type }) => type === 'warrantyExtensions',
  );
  const initialValues = { serial, installDate, consumerName, consumerEmail };

  return (
    <Card>
      <GrantDeadlinePill installDate={installDate} />
      <AppText>
        {t('installationRecord.extendable', { lastGrantDate: getLastGrantDate(installDate) })}
      </AppText>
      {lowestBenefit?.isUnlocked === false ? (
        <Button
          variant="secondary"
          icon="lock-closed-outline"
          label={t('loyalty.missingPoints', {
            count: lowestBenefit.missingPoints,
            status: lowestBenefit.minStatus,
          })}
          onPress={() => navigation.navigate('WarrantyList')}
        />
      ) : (
        <Button
          label={t('warrantyForm.submit')}
          onPress={() => navigation.navigate('WarrantyForm', { initialValues })}
        />
      )}
    </Card>
  );
}

/** The record's warranty extension, or the next step towards one. */
export function RecordWarranty({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useCurrentUser().role === 'owner';
  const { installDate, warrantyId } = record;
  const isExpired = countRemainingGrantDays(installDate) < 0;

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
  if (!record.consumerName) {
    return null;
  }
  if (!isOwner) {
    return !record.pendingSync && <Notice tone="success" message={t('installationRecord.sent')} />;
  }
  return isExpired ? (
    <Notice
      tone="neutral"
      message={t('installationRecord.expired', { lastGrantDate: getLastGrantDate(installDate) })}
    />
  ) : (
    <GrantCard record={record} />
  );
}
