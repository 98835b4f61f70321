import { createStylesHook, radii } from '../../theme';

export const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  icon: { width: 56, height: 36, alignItems: 'center', justifyContent: 'center' },
  emphasizedIcon: {
    width: 48,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.text,
  },
  selectedIcon: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
