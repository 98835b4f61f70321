import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { haptics } from './haptics';
import { linking } from './linking';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ADAPTER_METHODS = { ...haptics, ...linking, ...secureStore, ...sharing };

it.each([
  ['signalSuccess', [], Haptics.notificationAsync, ['success']],
  ['signalWarning', [], Haptics.notificationAsync, ['warning']],
  ['signalSelection', [], Haptics.selectionAsync, []],
  ['openSystemSettings', [], Linking.openSettings, []],
  ['openUrl', ['tel:+4930123'], Linking.openURL, ['tel:+4930123']],
  ['getItem', ['key'], SecureStore.getItemAsync, ['key']],
  ['setItem', ['key', 'value'], SecureStore.setItemAsync, ['key', 'value']],
  ['deleteItem', ['key'], SecureStore.deleteItemAsync, ['key']],
  [
    'shareFile',
    ['file:///a', 'text/csv'],
    Sharing.shareAsync,
    ['file:///a', { mimeType: 'text/csv' }],
  ],
  ['shareText', ['2 × valve'], jest.spyOn(Share, 'share'), [{ message: '2 × valve' }]],
])(
  '%s passes its arguments to the module, and returns its result',
  async (methodName, methodArguments, moduleFunction, expectedArguments) => {
    moduleFunction.mockResolvedValue('result');

    expect(await ADAPTER_METHODS[methodName](...methodArguments)).toBe('result');
    expect(moduleFunction).toHaveBeenLastCalledWith(...expectedArguments);
  },
);
