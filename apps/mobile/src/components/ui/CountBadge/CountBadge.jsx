import { View } from 'react-native';
import { useColors } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { useStyles } from './CountBadge.styles';

const MAX_COUNT = 99;

/** Shows a positive `count` on the top right corner of its parent. `color` names a theme color. */
export function CountBadge({ count, color = 'dangerFill' }) {
  const styles = useStyles();
  const colors = useColors();

  return count > 0 ? (
    <View style={[styles.badge, { backgroundColor: colors[color] }]}>
      <AppText variant="pill" color="onBrand" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  ) : null;
}
