import { StyleSheet } from 'react-native';
import { createStylesHook } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
}));
