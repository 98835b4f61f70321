import { createStylesHook, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  image: { width: '100%', borderRadius: radii.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
