import { createStylesHook, MIN_TOUCH_SIZE, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    backgroundColor: colors.warningSoft,
  },
  message: { flex: 1, paddingVertical: spacing.xs },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
}));
