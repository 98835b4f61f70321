import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  details: { gap: spacing.sm },
  detail: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, minWidth: 0 },
}));
