import { createStylesHook, MIN_TOUCH_SIZE } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
}));
