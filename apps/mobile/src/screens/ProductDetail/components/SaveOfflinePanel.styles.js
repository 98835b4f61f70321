import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  panel: { gap: spacing.md },
}));
