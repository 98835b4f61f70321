import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
