import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  // With large text, a shortcut moves to the next line instead of breaking its label.
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginTop: spacing.xs },
  shortcut: { flexGrow: 1, minWidth: '24%', alignItems: 'center', gap: spacing.sm },
}));
