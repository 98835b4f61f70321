const features = import.meta.glob('./features/*/*/index.js', { eager: true, import: 'resources' });

/**
 * The props of each react-admin `Resource`, from the `resources` export of every feature.
 * `options` holds `label`, and for a menu entry `menuGroup`, `menuIndex` and the staff `roles`
 * that see it besides administrators.
 */
export const RESOURCES = Object.values(features).flat();
