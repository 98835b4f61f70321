import { createStylesHook, radii } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  largeAvatar: { width: 56, height: 56, backgroundColor: colors.brand },
}));
