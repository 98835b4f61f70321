import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    borderWidth: spacing.xs,
    borderColor: colors.track,
  },
  iconSegment: { alignItems: 'center', gap: 2, minHeight: 60, paddingHorizontal: spacing.xs },
  selectedSegment: { backgroundColor: colors.activeSegment },
}));
