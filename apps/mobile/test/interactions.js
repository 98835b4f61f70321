import { setTimeout as sleep } from 'node:timers/promises';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { COLLECTION_DURATION_MS } from '../src/components/catalog/BarcodeCamera/LabelCollector';
import { testDevice } from './testDevice';

export async function pressElement(role, name) {
  const element = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(element));
}

export function pressButton(name) {
  return pressElement('button', name);
}

export function pressTab(name) {
  return pressElement('tab', name);
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Delivers one camera callback per argument, and waits until they are merged into a scan. */
export async function scanCode(...codes) {
  await waitFor(() => expect(testDevice.controls.isCameraActive()).toBe(true));
  await act(async () => {
    codes.forEach((code) => testDevice.controls.emitBarcode(code));
    await sleep(COLLECTION_DURATION_MS + 1);
  });
}

export function setAirplaneMode(isEnabled) {
  return act(async () => testDevice.controls.setAirplaneMode(isEnabled));
}

export async function signInWithCode(email) {
  await typeText('E-mail address', email);
  await pressButton('Send code');
  await typeText('Code', '123456');
  await pressButton('Sign in');
}
