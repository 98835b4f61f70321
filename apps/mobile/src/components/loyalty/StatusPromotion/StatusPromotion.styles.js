import { createStylesHook, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  hero: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  benefit: {
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.brandOverlay,
  },
}));
