import { pressButton, pressTab } from './interactions';

export async function openCertificationList() {
  await pressTab('Program');
  await pressButton(/Certifications/);
}
