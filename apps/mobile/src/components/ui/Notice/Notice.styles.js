import { createStylesHook, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  texts: { flex: 1, gap: 2 },
}));
