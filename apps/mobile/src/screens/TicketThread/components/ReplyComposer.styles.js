import { createStylesHook, MIN_TOUCH_SIZE } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 2 * MIN_TOUCH_SIZE },
}));
