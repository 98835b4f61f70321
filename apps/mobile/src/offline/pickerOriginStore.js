import { createPersistentStore } from './persistentStore';

// Android can end the app while the camera is open. This records the screen to return to.
const pickerOriginStore = createPersistentStore('pickerOrigin', { userId: null, route: null });

export function savePickerOrigin(userId, { name, params }) {
  pickerOriginStore.setState({ userId, route: { name, params } });
}

export function clearPickerOrigin() {
  pickerOriginStore.setState({ userId: null, route: null });
}

/** Returns the `{name, params}` of the route whose picker has not returned, or null. */
export function getPickerOrigin(userId) {
  const origin = pickerOriginStore.getState();
  return origin.userId === userId ? origin.route : null;
}

/** Returns the navigation state that reopens that route over the tabs, or undefined. */
export function getPickerOriginState(userId) {
  const route = getPickerOrigin(userId);
  return route ? { routes: [{ name: 'Tabs' }, route] } : undefined;
}
