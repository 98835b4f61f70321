import { createStylesHook, spacing } from '../../theme';

export const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeAction: { paddingRight: 0 },
  texts: { flex: 1, gap: 2 },
}));
