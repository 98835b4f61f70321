import { createStylesHook, radii, spacing } from '../../../theme';

const CIRCLE_SIZE = 36;

export const useStyles = createStylesHook((colors) => ({
  button: { padding: spacing.md, paddingLeft: spacing.sm },
  circle: {
    minWidth: CIRCLE_SIZE,
    minHeight: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  filledCircle: { backgroundColor: colors.brand },
}));
