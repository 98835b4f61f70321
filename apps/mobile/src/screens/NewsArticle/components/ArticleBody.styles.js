import { createStylesHook, radii, spacing, typography } from '../../../theme';

export const useTagStyles = createStylesHook((colors) => {
  const heading = { marginTop: spacing.md, marginBottom: spacing.sm };
  const list = { marginTop: 0, marginBottom: spacing.sm, paddingLeft: spacing.xl };

  return {
    body: { ...typography.body, color: colors.text },
    p: { marginTop: 0, marginBottom: spacing.md },
    h2: { ...typography.header, ...heading },
    h3: { ...typography.cardTitle, ...heading },
    a: { color: colors.primary, textDecorationColor: colors.primary },
    ul: list,
    ol: list,
    li: { paddingLeft: spacing.xs },
    blockquote: {
      marginTop: spacing.xs,
      marginBottom: spacing.lg,
      marginLeft: 0,
      marginRight: 0,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.button,
      backgroundColor: colors.track,
    },
    hr: { marginTop: spacing.sm, marginBottom: spacing.xl, backgroundColor: colors.border },
  };
});
