import { createStylesHook } from '../../theme';

export const useStyles = createStylesHook(() => ({
  summary: { fontWeight: '400', lineHeight: 26 },
}));
