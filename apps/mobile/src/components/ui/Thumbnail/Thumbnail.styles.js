import { StyleSheet } from 'react-native';
import { createStylesHook, radii } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.imageBackground,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
}));
