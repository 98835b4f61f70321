import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Hero } from '../../../components/ui/Hero/Hero';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { Pill } from '../../../components/ui/Pill/Pill';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';
import { useStyles } from './CertificationHero.styles';

function CertificateHolder({ validUntil }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const user = useCurrentUser();

  return (
    <View style={styles.holder}>
      <IconTile icon="ribbon-outline" tone="onBrand" size={48} />
      <View accessible style={styles.holderTexts}>
        <AppText variant="cardTitle" color="onBrand">
          {user.name}
        </AppText>
        <AppText variant="metadata" color="onBrand">
          {t('certifications.validUntil', { date: formatDate(validUntil) })}
        </AppText>
      </View>
    </View>
  );
}

export function CertificationHero({
  certification: { productLine, description, state, validUntil },
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isValid = state === 'approved';

  return (
    <Hero style={styles.hero}>
      {isValid && (
        <Pill tone="onBrand" icon="checkmark" label={t('certifications.phases.approved')} />
      )}
      <AppText variant="section" color="onBrand" role="heading">
        {productLine}
      </AppText>
      {isValid ? (
        <CertificateHolder validUntil={validUntil} />
      ) : (
        Boolean(description) && <AppText color="onBrand">{description}</AppText>
      )}
    </Hero>
  );
}
