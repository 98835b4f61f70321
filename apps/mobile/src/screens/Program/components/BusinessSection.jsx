import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Section } from '../../../components/ui/Section/Section';

/** A locked benefit still opens its screen, which may hold earlier records. */
function BenefitRow({ routeName, icon, benefit, blockingReason, count, countLabel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowProps = {
    title: t(`program.entries.${routeName}.title`),
    onPress: () => navigation.navigate(routeName),
  };

  if (!benefit) {
    return <ListRow icon={icon} {...rowProps} />;
  }
  if (blockingReason) {
    return (
      <ListRow
        icon="hourglass-outline"
        tone="warning"
        subtitle={t(`program.${blockingReason}`)}
        {...rowProps}
      />
    );
  }
  if (!benefit.isUnlocked) {
    const subtitle = t('loyalty.locked', {
      count: benefit.missingPoints,
      status: benefit.minStatus,
    });
    return <ListRow icon="lock-closed-outline" tone="neutral" subtitle={subtitle} {...rowProps} />;
  }
  const countText = (
    <AppText variant="section" color={count > 0 ? 'primary' : 'muted'}>
      {count}
    </AppText>
  );
  return <ListRow icon={icon} subtitle={countLabel} trailing={countText} {...rowProps} />;
}

export function BusinessSection({ overview }) {
  const { t } = useTranslation();
  const { warrantyYearlyLimit, remainingWarrantyCount, openRequestCount } =
    overview?.benefitCounts ?? {};
  const { isSuspended, isVerificationPending } = overview?.statusSummary ?? {};
  const suspension = isSuspended && 'suspended';

  function findLowestBenefit(type) {
    return overview?.statusSummary.benefits.find((benefit) => benefit.type === type);
  }

  return (
    <Section title={t('program.business')}>
      <ListGroup>
        <BenefitRow
          routeName="WarrantyList"
          icon="shield-checkmark-outline"
          benefit={findLowestBenefit('warrantyExtensions')}
          blockingReason={suspension}
          count={remainingWarrantyCount}
          countLabel={t('program.remainingWarranties', { warrantyYearlyLimit })}
        />
        <BenefitRow
          routeName="CustomerRequestList"
          icon="people-outline"
          benefit={findLowestBenefit('customerRequests')}
          blockingReason={isVerificationPending ? 'verificationPending' : suspension}
          count={openRequestCount}
          countLabel={t('program.openRequests')}
        />
      </ListGroup>
    </Section>
  );
}
