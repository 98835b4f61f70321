import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.xxl,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.xxl, paddingTop: spacing.sm },
}));
