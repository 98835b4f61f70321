import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.primarySoft },
  danger: { backgroundColor: colors.dangerFill },
  inverse: { backgroundColor: colors.onBrand },
  disabled: { backgroundColor: colors.track },
}));
