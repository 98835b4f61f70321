import { createStylesHook, MIN_TOUCH_SIZE, radii, typography } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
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
