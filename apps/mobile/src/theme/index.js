export { tones } from './colors';
export { MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing, typography } from './metrics';
export { createStylesHook, useColors, useIsDarkMode } from './themedStyles';
