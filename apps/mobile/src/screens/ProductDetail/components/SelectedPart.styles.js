import { StyleSheet } from 'react-native';
import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  container: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
}));
