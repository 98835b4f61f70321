import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
