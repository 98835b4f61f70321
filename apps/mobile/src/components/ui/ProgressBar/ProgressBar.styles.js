import { createStylesHook, radii } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  trackOnBrand: { backgroundColor: colors.brandOverlay },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  fillOnBrand: { backgroundColor: colors.onBrand },
}));
