import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  state: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
