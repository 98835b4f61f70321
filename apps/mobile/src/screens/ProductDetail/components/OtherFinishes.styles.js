import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  texts: { maxWidth: 200 },
}));
