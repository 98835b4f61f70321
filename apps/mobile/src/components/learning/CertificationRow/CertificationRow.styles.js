import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  phase: { paddingVertical: spacing.xs },
}));
