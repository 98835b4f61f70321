import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row', gap: spacing.md },
  postcode: { flex: 2 },
  city: { flex: 3 },
}));
