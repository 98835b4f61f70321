import { createStylesHook, spacing } from '../../../theme';

// Aligns the controls with the text beside the row's thumbnail.
const TEXT_INSET = 76;

export const useStyles = createStylesHook(() => ({
  availability: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  controls: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: TEXT_INSET,
    paddingBottom: spacing.md,
  },
}));
