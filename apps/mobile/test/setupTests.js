import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { fakeApi } from './fake-api/fakeApi';
import { resetTestDevice } from './testDevice';

configure({ asyncUtilTimeout: 20_000 });

// Garbage collection timers of the query cache must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// Responses arrive over real sockets at any time, so their updates cannot be wrapped in act().
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('was not wrapped in act')) {
    logError(message, ...details);
  }
};

beforeAll(async () => {
  process.env.EXPO_PUBLIC_API_URL = await fakeApi.startServer();
});

beforeEach(async () => {
  fakeApi.resetState();
  resetTestDevice();
  await AsyncStorage.clear();
});

afterAll(() => fakeApi.stopServer());
