export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, card: 18, gutter: 20 };

export const radii = { input: 10, button: 12, card: 18, hero: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 48;

export const PRESSED_OPACITY = 0.65;

export const typography = {
  pill: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  metadata: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  section: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  hero: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
};
