import { createStylesHook, typography } from '../../theme';

export const useStyles = createStylesHook(() => ({
  codeInput: {
    fontSize: typography.hero.fontSize,
    fontWeight: '600',
    letterSpacing: 8,
    textAlign: 'center',
  },
}));
