import { createStylesHook } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
}));
