import { screen } from '@testing-library/react-native';
import { pressButton, pressTab, scanCode } from './interactions';

export async function openProduct({ materialNumber, name }) {
  await pressTab('Scan');
  await scanCode(materialNumber);
  await screen.findByRole('heading', { name });
}

export async function saveOpenProduct() {
  await pressTab('Save offline');
  await pressButton('Save offline');
  await screen.findByText('Available offline');
}

export async function openOfflineLibrary() {
  await pressTab('Products');
  await pressButton(/Offline library/);
}
