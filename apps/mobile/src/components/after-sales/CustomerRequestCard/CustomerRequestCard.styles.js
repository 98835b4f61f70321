import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));
