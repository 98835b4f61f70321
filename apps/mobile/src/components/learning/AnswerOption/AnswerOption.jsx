import { View } from 'react-native';
import { tones, useColors } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { Icon } from '../../ui/Icon/Icon';
import { useStyles } from './AnswerOption.styles';

/** One answer to a question. `tone` highlights it, and `caption` labels the highlight. */
export function AnswerOption({ label, caption, icon, tone }) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone] ?? {};
  const toneStyle = tone && {
    borderColor: colors[foreground],
    backgroundColor: colors[background],
  };

  return (
    <View style={[styles.option, toneStyle]}>
      <Icon name={icon} size={24} color={foreground ?? 'muted'} />
      <View style={styles.texts}>
        {Boolean(caption) && (
          <AppText variant="pill" color={foreground}>
            {caption}
          </AppText>
        )}
        <AppText variant="label">{label}</AppText>
      </View>
    </View>
  );
}
