import { screen } from '@testing-library/react-native';
import { pressButton, pressTab, typeText } from './interactions';

export async function openRecordList() {
  await pressTab('Products');
  await pressButton(/Installation records/);
}

/** Types `textsByLabel` into the open form, saves it, and waits for the record's detail. */
export async function saveRecordForm(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await typeText(label, text);
  }
  await pressButton('Save record');
  await screen.findByRole('button', { name: 'Delete record' });
}

export async function deleteOpenRecord() {
  await pressButton('Delete record');
  await pressButton('Delete');
}
