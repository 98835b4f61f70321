import { View } from 'react-native';
import { tones, useColors } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { useStyles } from './IconTile.styles';

export function IconTile({ icon, tone = 'primary', size = 40 }) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
