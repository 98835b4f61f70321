import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  bar: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  control: { paddingLeft: spacing.md },
}));
