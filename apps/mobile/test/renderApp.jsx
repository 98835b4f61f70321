import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { addUser, createToken } from './fake-api/routes/auth';
import { testDevice } from './testDevice';

export { testDevice };

async function startApp() {
  render(<App device={testDevice} />);
  await screen.findAllByRole(/^(tab|button)$/);
}

/** Starts the whole app, signed in as `user`, or signed out if it is null. Returns the user. */
export async function renderApp({ user = addUser() } = {}) {
  if (user) {
    await AsyncStorage.setItem('fitterly.sessionUser', JSON.stringify(user));
    await testDevice.secureStore.setItem(
      'fitterly.sessionToken',
      JSON.stringify({ token: createToken(user), userId: user.id }),
    );
  }
  await startApp();
  return user;
}

/** Starts the app again from what is stored on the device. */
export async function restartApp() {
  screen.unmount();
  await startApp();
}
