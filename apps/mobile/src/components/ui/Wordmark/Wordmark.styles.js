import { createStylesHook, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  logo: { width: 36, height: 36, borderRadius: radii.input },
  name: { fontWeight: '800', letterSpacing: -0.5 },
}));
