import { pressButton, pressTab, typeText } from './interactions';

export async function openProjectList() {
  await pressTab('Products');
  await pressButton(/^Projects/);
}

export async function openProject({ consumerName }) {
  await openProjectList();
  await pressButton(new RegExp(`^${consumerName}`));
}

export async function submitForm(textsByLabel, buttonName) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await typeText(label, text);
  }
  await pressButton(buttonName);
}
