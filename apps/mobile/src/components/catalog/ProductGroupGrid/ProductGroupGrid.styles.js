import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.sm },
  image: { width: '100%', borderWidth: 0 },
  texts: { gap: 2, padding: spacing.xs },
}));
