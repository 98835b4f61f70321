import { Image } from 'expo-image';
import { View } from 'react-native';
import logoSource from '../../../../assets/icon.png';
import { AppText } from '../AppText/AppText';
import { useStyles } from './Wordmark.styles';

export function Wordmark() {
  const styles = useStyles();

  return (
    <View style={styles.wordmark}>
      <Image source={logoSource} accessibilityLabel="" style={styles.logo} />
      <AppText variant="section" allowFontScaling={false} style={styles.name}>
        Fitterly
      </AppText>
    </View>
  );
}
