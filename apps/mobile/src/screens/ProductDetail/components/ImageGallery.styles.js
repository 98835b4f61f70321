import { createStylesHook, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  image: { borderRadius: radii.card },
  pageIndicator: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.imagePlaceholder },
  activeDot: { width: 16, backgroundColor: colors.brand },
}));
