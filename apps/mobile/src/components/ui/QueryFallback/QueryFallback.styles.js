import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  indicator: { flexGrow: 1, padding: spacing.xxl },
}));
