import { createStylesHook, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  dateTile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: 54,
    marginTop: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.primarySoft,
  },
  mutedDateTile: { backgroundColor: colors.track },
  metadataLine: { flexDirection: 'row', gap: spacing.xs },
  metadataIcon: { marginTop: 1 },
  metadataText: { flex: 1 },
  pills: { marginTop: spacing.xs },
}));
