import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row', marginTop: spacing.xs },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.sm },
}));
