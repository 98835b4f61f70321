import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  progress: { gap: spacing.sm },
}));
