import { createStylesHook, MIN_TOUCH_SIZE, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  section: { gap: spacing.md, marginTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
  },
}));
