import { createStylesHook, spacing } from '../../theme';

export const useStyles = createStylesHook(() => ({
  container: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.md },
}));
