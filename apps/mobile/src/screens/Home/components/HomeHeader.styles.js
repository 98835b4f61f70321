import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  header: { gap: spacing.lg },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
