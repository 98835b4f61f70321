import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { Icon } from '../../ui/Icon/Icon';
import { useStyles } from './SafetyNoticeCard.styles';

function getRangeKey({ producedFrom, producedUntil }) {
  if (producedFrom) {
    return producedUntil ? 'between' : 'from';
  }
  return producedUntil ? 'until' : 'all';
}

/** `summary` says what the notice means for the user, and `children` end the card. */
export function SafetyNoticeCard({ notice, subtitle, summary, isWithdrawn = false, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const headerColor = isWithdrawn ? 'muted' : 'onBrand';
  const scopeColor = isWithdrawn ? 'muted' : 'danger';
  const { producedFrom, producedUntil, issuedAt } = notice;

  return (
    <View style={[styles.card, isWithdrawn && styles.withdrawnCard]}>
      <View style={[styles.header, isWithdrawn && styles.withdrawnFill]}>
        <Icon name="warning-outline" color={headerColor} />
        <AppText variant="label" color={headerColor} style={styles.headerLabel}>
          {t(isWithdrawn ? 'safetyNotice.withdrawnLabel' : 'safetyNotice.title')}
        </AppText>
      </View>
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="header" role="heading">
            {notice.title}
          </AppText>
          {Boolean(subtitle) && <AppText color="muted">{subtitle}</AppText>}
        </View>
        <View accessible style={[styles.texts, styles.scope, isWithdrawn && styles.withdrawnFill]}>
          {Boolean(summary) && (
            <AppText variant="label" color={scopeColor}>
              {summary}
            </AppText>
          )}
          <AppText color={scopeColor}>
            {t(`safetyNotice.ranges.${getRangeKey(notice)}`, { producedFrom, producedUntil })}
          </AppText>
        </View>
        <AppText selectable>{notice.description}</AppText>
        <View style={styles.texts}>
          <AppText variant="label">{t('safetyNotice.instructions')}</AppText>
          <AppText selectable>{notice.instructions}</AppText>
        </View>
        <AppText variant="metadata" color="muted">
          {t('safetyNotice.issuedAt', { issuedAt })}
        </AppText>
        {children}
      </View>
    </View>
  );
}
