import { createApiClient } from '../../dev/stack/apiClient.js';
import { WEBSITE_API_KEY } from '../../dev/stack/backend.js';
import { registerOwnerWithPoints } from './loyalty.js';

export const CONSUMER_CONTACT = {
  name: 'Ida Sommerfeld',
  email: 'ida.sommerfeld@home.example',
  phone: '030 23125333',
};

/** Each test needs a `postcode` whose first two digits no other test uses. */
export function registerGoldOwner(backend, postcode, name = 'Vogel Sanitär') {
  return registerOwnerWithPoints(backend, 5000, { company: { name, postcode } });
}

/** Reaches Gold through two adjustments, neither of which verifies the company. */
export async function registerUnverifiedGoldOwner(backend, postcode, name) {
  const owner = await registerOwnerWithPoints(backend, 2500, { company: { name, postcode } });
  await backend.administrator.api.post(`/admin/companies/${owner.companyId}/points-adjustments`, {
    delta: 2500,
    reason: 'Reference project',
  });
  return owner;
}

export function submitWebsiteRequest(backend, fields) {
  return createApiClient(backend.apiUrl, WEBSITE_API_KEY).post('/website/customer-requests', {
    country: 'DE',
    description: 'The shower mixer drips.',
    consumerContact: CONSUMER_CONTACT,
    ...fields,
  });
}

export async function openCustomerRequests(phone) {
  await phone.getTab('Program').click();
  await phone.getButton(/^Customer requests/).click();
}
