import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  action: { marginTop: spacing.xs, maxWidth: '100%' },
}));
