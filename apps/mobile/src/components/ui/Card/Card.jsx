import { View } from 'react-native';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Card.styles';

export function Card({ onPress, style, ...viewProps }) {
  const styles = useStyles();

  if (onPress) {
    return <Touchable onPress={onPress} style={[styles.card, style]} {...viewProps} />;
  }
  return <View style={[styles.card, style]} {...viewProps} />;
}
