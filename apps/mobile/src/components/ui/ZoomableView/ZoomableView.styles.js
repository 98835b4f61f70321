import { StyleSheet } from 'react-native';
import { createStylesHook, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, backgroundColor: colors.imageBackground },
  containerWithToolbar: { flexDirection: 'column-reverse' },
  viewport: { flex: 1, overflow: 'hidden' },
  buttons: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  caption: { flex: 1, paddingLeft: spacing.lg },
}));
