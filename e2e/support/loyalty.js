import { registerOwner } from '../../dev/stack/accounts.js';

export async function registerOwnerWithPoints(backend, points, ownerFields) {
  const owner = await registerOwner(backend, ownerFields);
  await backend.administrator.api.post(`/admin/companies/${owner.companyId}/points-adjustments`, {
    delta: points,
    reason: 'Welcome bonus',
  });
  return owner;
}

export async function openRewards(phone) {
  await phone.getTab('Program').click();
  await phone.getButton(/^Rewards & level/).click();
  await phone.getHeading('Benefits').waitFor();
}
