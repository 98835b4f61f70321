import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  card: { gap: 0, padding: 0, paddingVertical: spacing.xs },
  indicator: { width: 40, height: 40 },
  section: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
