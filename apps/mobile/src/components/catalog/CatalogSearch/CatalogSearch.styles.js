import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  tabs: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));
