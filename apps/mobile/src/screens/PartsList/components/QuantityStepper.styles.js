import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing, typography } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  container: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
  stepper: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.track },
  input: {
    width: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: typography.cardTitle.fontSize,
    fontWeight: typography.cardTitle.fontWeight,
    textAlign: 'center',
    color: colors.text,
  },
}));
