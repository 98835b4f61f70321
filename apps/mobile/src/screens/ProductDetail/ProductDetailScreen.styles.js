import { createStylesHook, spacing } from '../../theme';

export const useStyles = createStylesHook((colors) => ({
  sections: { gap: spacing.lg },
  // Spans the page gutter, so that it covers the content that scrolls below it.
  tabSelector: {
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.page,
  },
}));
