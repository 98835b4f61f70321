import { createStylesHook, radii } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  cover: {
    width: '100%',
    height: 'auto',
    aspectRatio: 16 / 9,
    borderWidth: 0,
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
}));
