import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  group: { gap: spacing.sm },
  badgeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
