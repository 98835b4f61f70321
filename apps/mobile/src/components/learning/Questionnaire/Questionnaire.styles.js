import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  cardPills: { paddingVertical: spacing.xs },
  texts: { gap: spacing.sm },
  resultHeader: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
}));
