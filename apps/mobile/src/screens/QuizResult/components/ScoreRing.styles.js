import { createStylesHook } from '../../../theme';

export const RING_SIZE = 136;

export const useStyles = createStylesHook(() => ({
  container: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
}));
