import { createStylesHook, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  flexible: { flex: 1 },
  group: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  buttonRow: { flexDirection: 'row', gap: spacing.md },
  question: { gap: spacing.xl, paddingTop: spacing.sm },
  options: { gap: spacing.md },
  scale: { flexDirection: 'row', gap: spacing.sm },
  scaleValue: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  selectedScaleValue: { borderColor: colors.brand, backgroundColor: colors.brand },
  reviewRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  reviewTexts: { flex: 1, gap: spacing.xs },
}));
