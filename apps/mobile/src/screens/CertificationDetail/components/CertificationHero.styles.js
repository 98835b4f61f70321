import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  hero: { gap: spacing.sm },
  holder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.brandOverlay,
  },
  holderTexts: { flex: 1 },
}));
