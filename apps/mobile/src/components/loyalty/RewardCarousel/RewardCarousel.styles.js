import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  tile: { width: 160, gap: spacing.sm, padding: spacing.md },
  image: { width: '100%' },
  texts: { flexGrow: 1, gap: 2 },
}));
