import { createStylesHook, spacing } from '../../theme';

export const useStyles = createStylesHook(() => ({
  group: { gap: spacing.sm },
}));
