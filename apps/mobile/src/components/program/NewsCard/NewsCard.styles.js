import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  card: { gap: 0, padding: 0 },
  cover: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  texts: { gap: spacing.sm, padding: spacing.lg },
}));
