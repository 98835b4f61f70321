import { View } from 'react-native';
import { getInitials } from '../../../utils/getInitials';
import { AppText } from '../AppText/AppText';
import { useStyles } from './Avatar.styles';

export function Avatar({ name, isLarge = false }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.largeAvatar]}>
      <AppText
        variant={isLarge ? 'header' : 'label'}
        color={isLarge ? 'onBrand' : 'onPrimarySoft'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
