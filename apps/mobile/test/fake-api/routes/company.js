import { randomUUID } from 'node:crypto';
import { addRecord, createPage, getCollection } from '../collections';

/** Returns the one company of all fake users. Tests change it with `Object.assign`. */
export function getCompany() {
  return (
    getCollection('companies')[0] ??
    addRecord('companies', {
      id: randomUUID(),
      name: 'Berger Haustechnik',
      vatId: null,
      street: 'Werkstr. 1',
      postcode: '10115',
      city: 'Berlin',
      country: 'DE',
      phone: '+49301234567',
      formattedPhone: '+49 30 1234567',
      status: 'Bronze',
      points: 0,
      isVerified: true,
      isSuspended: false,
      createdAt: '2026-01-15T09:00:00.000Z',
    })
  );
}

export function addInvite(code = 'ACDEFGHJ') {
  return addRecord('invites', { code, expiresAt: '2030-01-22T09:00:00.000Z' });
}

function findUser(userId) {
  return getCollection('users').find(({ id }) => id === userId);
}

export const handlers = {
  'GET /company': () => getCompany(),
  'PATCH /company': ({ body }) => Object.assign(getCompany(), body),
  'DELETE /company': () => undefined,
  'GET /company/users': ({ query }) =>
    createPage(
      getCollection('users').filter(({ active }) => active),
      query,
    ),
  'PATCH /company/users/{id}': ({ params, body }) => Object.assign(findUser(params.id), body),
  'DELETE /company/users/{id}': ({ params }) => {
    findUser(params.id).active = false;
  },
  'GET /company/invites': ({ query }) => createPage(getCollection('invites'), query),
  'POST /company/invites': () => addInvite(),
  'DELETE /company/invites/{code}': ({ params }) => {
    const invites = getCollection('invites');
    const index = invites.findIndex(({ code }) => code === params.code);
    invites.splice(index, 1);
  },
};
