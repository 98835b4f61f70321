import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

export const PHOTO_SIZE = 72;

export const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  item: { paddingTop: spacing.sm, paddingRight: spacing.sm },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
  },
  removeBadge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  placeholder: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    marginTop: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
}));
