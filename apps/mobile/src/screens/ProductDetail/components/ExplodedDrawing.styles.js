import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

const LABEL_SIZE = 30;
// Fits a position such as 12.10a.
const ANCHOR_WIDTH = 96;

export const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  anchor: {
    position: 'absolute',
    width: ANCHOR_WIDTH,
    height: MIN_TOUCH_SIZE,
    marginLeft: -ANCHOR_WIDTH / 2,
    marginTop: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  touchTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  label: {
    minWidth: LABEL_SIZE,
    minHeight: LABEL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.brand,
    borderRadius: radii.pill,
    backgroundColor: colors.imageBackground,
  },
  selectedLabel: { backgroundColor: colors.brand, boxShadow: `0 0 0 6px ${colors.brandHighlight}` },
}));
