import { createStylesHook } from '../../theme';

export const useStyles = createStylesHook(() => ({
  hero: { flexGrow: 1, maxHeight: 380, justifyContent: 'flex-end' },
}));
