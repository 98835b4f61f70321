import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnails: { flexDirection: 'row', gap: spacing.xs },
  texts: { flex: 1, gap: 2 },
}));
