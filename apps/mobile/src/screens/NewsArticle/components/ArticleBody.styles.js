import { createStylesHook, radii, spacing } from '../../../theme';

// Apart from the first two, each style is named after its HTML element.
export const useStyles = createStylesHook((colors) => ({
  listRow: { flexDirection: 'row', gap: spacing.sm },
  listMarker: { minWidth: spacing.lg, textAlign: 'right' },
  body: { gap: spacing.md },
  h2: { marginTop: spacing.sm },
  h3: { marginTop: spacing.xs },
  ul: { gap: spacing.sm },
  ol: { gap: spacing.sm },
  li: { flex: 1, gap: spacing.sm },
  blockquote: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  hr: { height: 1, marginVertical: spacing.sm, backgroundColor: colors.border },
  img: { width: '100%' },
  table: { flexGrow: 0 },
  tr: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  th: { flex: 1, padding: spacing.sm, backgroundColor: colors.track },
  td: { flex: 1, padding: spacing.sm },
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  u: { textDecorationLine: 'underline' },
  s: { textDecorationLine: 'line-through' },
  a: { color: colors.primary, textDecorationLine: 'underline' },
}));
