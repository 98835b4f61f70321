import { StyleSheet } from 'react-native';
import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  title: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
