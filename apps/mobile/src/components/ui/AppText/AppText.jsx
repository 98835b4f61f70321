import { Text } from 'react-native';
import { typography, useColors } from '../../../theme';

/** `variant` is a key of `typography`, and `color` is the name of a theme color. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const colors = useColors();
  return (
    <Text
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
