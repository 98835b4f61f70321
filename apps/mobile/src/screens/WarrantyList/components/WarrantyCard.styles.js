import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
}));
