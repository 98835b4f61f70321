import { View } from 'react-native';
import { tones, useColors } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { LiveRegion } from '../LiveRegion/LiveRegion';
import { useStyles } from './Notice.styles';

const ICONS_BY_TONE = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};
const ANNOUNCED_TONES = ['success', 'warning', 'danger'];

export function Notice({ title, message, tone = 'primary', icon = ICONS_BY_TONE[tone] }) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone];

  return (
    <LiveRegion
      accessible
      role="alert"
      message={ANNOUNCED_TONES.includes(tone) && [title, message].filter(Boolean).join('. ')}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        )}
        {Boolean(message) && <AppText color={foreground}>{message}</AppText>}
      </View>
    </LiveRegion>
  );
}
