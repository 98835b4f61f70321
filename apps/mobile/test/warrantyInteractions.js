import { getCompany } from './fake-api/routes/company';
import { pressButton, pressTab } from './interactions';
import { renderApp } from './renderApp';

export async function openWarrantyList() {
  await pressTab('Program');
  await pressButton(/Warranty extensions/);
}

export async function renderWarrantyList(companyFields = { points: 1000, status: 'Silver' }) {
  Object.assign(getCompany(), companyFields);
  await renderApp();
  await openWarrantyList();
}
