import { createStylesHook, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  card: { gap: spacing.lg, padding: spacing.xxl, borderRadius: radii.hero, overflow: 'hidden' },
  emblem: { position: 'absolute', top: spacing.lg, right: spacing.xl },
  progress: { gap: spacing.sm },
  track: { backgroundColor: colors.onStatusOverlay },
  fill: { backgroundColor: colors.text },
}));
