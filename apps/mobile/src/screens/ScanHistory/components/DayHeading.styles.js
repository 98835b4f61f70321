import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  heading: { paddingVertical: spacing.sm },
}));
