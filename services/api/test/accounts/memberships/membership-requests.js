import { createClient } from '../../support/test-server.js';

export function changeRole(owner, user, role) {
  return createClient(owner).patch(`/company/users/${user.id}`).send({ role });
}

export function removeUser(owner, user) {
  return createClient(owner).delete(`/company/users/${user.id}`);
}
