import { View } from 'react-native';
import { useStyles } from './Hero.styles';

/** A brand-colored panel. Its text uses the color `onBrand`, and its button the variant `inverse`. */
export function Hero({ style, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.hero, style]}>
      <View style={[styles.ripple, styles.outerRipple]} />
      <View style={[styles.ripple, styles.innerRipple]} />
      {children}
    </View>
  );
}
