import { createStylesHook, MIN_TOUCH_SIZE, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
  },
}));
