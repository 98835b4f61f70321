import { createStylesHook, spacing } from '../../theme';

export const useStyles = createStylesHook(() => ({
  availability: { marginTop: spacing.xs },
}));
