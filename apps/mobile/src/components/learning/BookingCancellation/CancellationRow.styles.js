import { createStylesHook, MIN_TOUCH_SIZE, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  button: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
}));
