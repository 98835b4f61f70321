import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  optionalSuffix: { fontWeight: '400' },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE + 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  focusedControl: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primarySoft}` },
  invalidControl: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.md,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 120, textAlignVertical: 'top' },
  pickerButton: { gap: spacing.sm, padding: spacing.md },
  pickerText: { flex: 1, fontSize: 16 },
}));
