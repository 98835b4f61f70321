import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
