import { createStylesHook, spacing } from '../../theme';

export const useStyles = createStylesHook(() => ({
  camera: { minHeight: 280 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryTexts: { flex: 1 },
  doneButton: { minWidth: 120 },
}));
