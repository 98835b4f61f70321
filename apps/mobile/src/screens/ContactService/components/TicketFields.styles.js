import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  fields: { gap: spacing.lg },
  locked: { pointerEvents: 'none' },
  photoButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  photoButton: { flexGrow: 1 },
}));
