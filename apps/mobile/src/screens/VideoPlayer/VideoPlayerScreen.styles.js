import { createStylesHook } from '../../theme';

export const useStyles = createStylesHook((colors) => ({
  video: { width: '100%', aspectRatio: 16 / 9, backgroundColor: colors.mediaBackground },
}));
