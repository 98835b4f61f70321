import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  carousel: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
  carouselContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  tile: { width: 160, gap: spacing.sm, padding: spacing.md },
  image: { width: '100%' },
  texts: { flexGrow: 1, gap: 2 },
}));
