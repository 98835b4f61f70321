import { createStylesHook } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  list: { flex: 1 },
  outdatedList: { opacity: 0.5 },
}));
