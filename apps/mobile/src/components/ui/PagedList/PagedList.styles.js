import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  header: { gap: spacing.lg },
}));
