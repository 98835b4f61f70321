import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selectedRow: { backgroundColor: colors.primarySoft },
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
