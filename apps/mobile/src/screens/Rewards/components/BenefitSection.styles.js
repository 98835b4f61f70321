import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  state: { marginTop: spacing.xs },
}));
