import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  choiceButton: {
    alignSelf: 'stretch',
    height: 'auto',
    marginLeft: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
