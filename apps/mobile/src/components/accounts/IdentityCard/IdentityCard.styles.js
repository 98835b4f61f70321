import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
  badge: { marginTop: spacing.sm },
}));
