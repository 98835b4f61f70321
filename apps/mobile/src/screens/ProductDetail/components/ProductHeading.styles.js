import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  serialRecord: { marginTop: spacing.sm },
}));
