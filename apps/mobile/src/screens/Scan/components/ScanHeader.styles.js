import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  historyButton: { paddingHorizontal: spacing.xs },
}));
