import { createStylesHook } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  camera: { minHeight: 320 },
}));
