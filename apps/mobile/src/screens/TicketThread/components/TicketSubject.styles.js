import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  heading: { padding: spacing.lg },
}));
