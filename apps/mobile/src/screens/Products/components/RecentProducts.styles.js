import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  card: { width: 176, gap: spacing.xs, padding: spacing.sm },
  image: { width: '100%', borderWidth: 0 },
  texts: { gap: 2, padding: spacing.xs },
}));
