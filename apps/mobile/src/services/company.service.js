import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

const MAX_PAGE_SIZE = 100;

/** @returns {Promise<Schemas['Company']>} */
export function getCompany() {
  return apiClient.get('/company');
}

/**
 * @param {Schemas['CompanyChanges']} changes
 * @returns {Promise<Schemas['Company']>}
 */
export function updateCompany(changes) {
  return apiClient.patch('/company', changes);
}

/** @returns {Promise<void>} */
export function closeCompany() {
  return apiClient.delete('/company');
}

/** A company has few users and invites, and its screens need all of them. */
async function listAllItems(path) {
  const items = [];
  let cursor = null;
  do {
    const page = await apiClient.get(path, { params: { limit: MAX_PAGE_SIZE, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** @returns {Promise<Schemas['User'][]>} */
export function listCompanyUsers() {
  return listAllItems('/company/users');
}

/** @returns {Promise<Schemas['User']>} */
export function changeUserRole(userId, role) {
  return apiClient.patch(`/company/users/${userId}`, { role });
}

/** @returns {Promise<void>} */
export function removeUser(userId) {
  return apiClient.delete(`/company/users/${userId}`);
}

/** @returns {Promise<Schemas['Invite'][]>} */
export function listInvites() {
  return listAllItems('/company/invites');
}

/** @returns {Promise<Schemas['Invite']>} */
export function createInvite() {
  return apiClient.post('/company/invites');
}

/** @returns {Promise<void>} */
export function revokeInvite(code) {
  return apiClient.delete(`/company/invites/${code}`);
}
