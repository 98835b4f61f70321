import { View } from 'react-native';
import { tones, useColors } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { useStyles } from './Pill.styles';

export function Pill({ label, icon, tone = 'neutral' }) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <AppText variant="pill" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

export function PillRow({ children }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}
