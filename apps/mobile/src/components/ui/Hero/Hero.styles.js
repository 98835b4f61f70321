import { createStylesHook, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  hero: {
    gap: spacing.lg,
    padding: spacing.xxl,
    borderRadius: radii.hero,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
  ripple: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.brandOverlay,
    opacity: 0.4,
  },
  outerRipple: { top: -120, right: -100, width: 280, height: 280 },
  innerRipple: { top: -65, right: -45, width: 170, height: 170 },
}));
