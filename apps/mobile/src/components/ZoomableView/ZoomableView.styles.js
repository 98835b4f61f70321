import { createStylesHook, radii, spacing } from '../../theme';

export const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, backgroundColor: colors.imageBackground },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  buttons: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
