import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStatusSummary } from '../../../hooks/useLoyalty';
import { getLastGrantDate } from '../../../utils/installDate';
import { getEarliestInstallDate } from '../../../utils/projects';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { Card } from '../../ui/Card/Card';
import { GrantDeadlinePill } from '../GrantDeadlinePill/GrantDeadlinePill';

/** Leads an owner to the warranties of `records`, which are extendable and in one project. */
export function GrantCard({ records }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lowestBenefit = useStatusSummary().data?.benefits.find(
    ({ type }) => type === 'warrantyExtensions',
  );
  const installDate = getEarliestInstallDate(records);
  const count = records.length;

  function openWarranties() {
    navigation.navigate('ProjectWarranties', {
      projectId: records[0].projectId,
      recordIds: records.map((record) => record.id),
    });
  }

  return (
    <Card>
      <GrantDeadlinePill installDate={installDate} />
      <AppText>
        {t('project.extendable', { count, lastGrantDate: getLastGrantDate(installDate) })}
      </AppText>
      {lowestBenefit?.isUnlocked === false && lowestBenefit.missingPoints > 0 ? (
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
          variant="secondary"
          icon="shield-checkmark-outline"
          label={t('project.extend', { count })}
          onPress={openWarranties}
        />
      )}
    </Card>
  );
}
