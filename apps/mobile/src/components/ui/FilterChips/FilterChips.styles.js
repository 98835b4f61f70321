import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  touchTarget: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
