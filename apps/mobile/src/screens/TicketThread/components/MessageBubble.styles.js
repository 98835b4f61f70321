import { createStylesHook, radii, spacing } from '../../../theme';

// Three photos fit side by side on a screen of 320 points.
export const PHOTO_SIZE = 88;

export const useStyles = createStylesHook((colors) => ({
  message: { gap: spacing.xs },
  staffMessage: { alignItems: 'flex-start' },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  staffBubble: { borderTopLeftRadius: spacing.xs, backgroundColor: colors.track },
  ownBubble: { borderTopRightRadius: spacing.xs, backgroundColor: colors.brand },
  link: { textDecorationLine: 'underline' },
  photos: { flexDirection: 'row', gap: spacing.xs },
}));
