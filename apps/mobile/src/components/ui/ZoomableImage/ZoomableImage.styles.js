import { createStylesHook } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  imageLayer: { flex: 1, pointerEvents: 'none' },
  hidden: { opacity: 0 },
}));
