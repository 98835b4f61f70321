import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
  // The vertical padding keeps the cards' shadows from being clipped.
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
