import { createStylesHook } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  choiceButton: {
    alignSelf: 'stretch',
    height: 'auto',
    width: 56,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
