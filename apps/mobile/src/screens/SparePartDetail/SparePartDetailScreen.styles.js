import { createStylesHook, radii, spacing } from '../../theme';

export const useStyles = createStylesHook(() => ({
  image: { width: '100%', borderRadius: radii.card },
  successor: { gap: spacing.sm },
}));
