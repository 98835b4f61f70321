import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  container: { gap: spacing.xs, marginTop: spacing.sm },
}));
