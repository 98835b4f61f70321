import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Pill } from '../../../components/ui/Pill/Pill';
import { Section } from '../../../components/ui/Section/Section';
import { useStyles } from './BenefitSection.styles';

const ICONS_BY_TYPE = {
  warrantyExtensions: 'shield-checkmark-outline',
  customerRequests: 'people-outline',
};

/** A benefit is replaced by the same type's unlocked benefit of a higher status. */
function omitReplacedBenefits(benefits) {
  return benefits.filter(
    ({ type }, index) =>
      !benefits.slice(index + 1).some((benefit) => benefit.type === type && benefit.isUnlocked),
  );
}

function BenefitRow({ benefit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, isUnlocked, minStatus, missingPoints, yearlyLimit, extraYears } = benefit;

  return (
    <ListRow
      icon={isUnlocked ? ICONS_BY_TYPE[type] : 'lock-closed-outline'}
      tone={isUnlocked ? 'success' : 'neutral'}
      title={t(`loyalty.benefits.${type}.title`)}
      subtitle={t(`loyalty.benefits.${type}.description`, { yearlyLimit, count: extraYears })}
    >
      <View style={styles.state}>
        {isUnlocked ? (
          <Pill tone="success" icon="checkmark" label={t('loyalty.unlocked')} />
        ) : (
          <Pill label={t('loyalty.missingPoints', { count: missingPoints, status: minStatus })} />
        )}
      </View>
    </ListRow>
  );
}

export function BenefitSection({ benefits }) {
  const { t } = useTranslation();

  return (
    <Section title={t('loyalty.benefitsTitle')}>
      <ListGroup>
        {omitReplacedBenefits(benefits).map((benefit) => (
          <BenefitRow key={`${benefit.type}.${benefit.minStatus}`} benefit={benefit} />
        ))}
      </ListGroup>
    </Section>
  );
}
