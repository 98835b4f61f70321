import { createStylesHook, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.dangerFill,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.dangerFill,
  },
  headerLabel: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
  texts: { gap: 2 },
  scope: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.dangerSoft },
  withdrawnCard: { borderColor: colors.border },
  withdrawnFill: { backgroundColor: colors.track },
}));
