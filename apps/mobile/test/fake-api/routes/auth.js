import { randomUUID } from 'node:crypto';
import { addRecord, getCollection } from '../collections';
import { getCompany } from './company';

export function addUser(fields) {
  const id = randomUUID();
  return addRecord('users', {
    id,
    companyId: getCompany().id,
    role: 'owner',
    name: 'Jana Berger',
    email: `${id}@installer.example`,
    language: 'en',
    active: true,
    ...fields,
  });
}

export function createToken(user) {
  return `${randomUUID()}.${user.id}`;
}

export function findUserByAuthorization(authorization) {
  return getCollection('users').find((user) => authorization?.endsWith(user.id));
}

function findUserByEmail(email) {
  return getCollection('users').find((user) => user.email === email);
}

export const handlers = {
  'POST /auth/code': () => ({ expiresInSeconds: 600 }),
  'POST /auth/verify': ({ body }) => {
    const user = findUserByEmail(body.email);
    if (user?.active) {
      return { token: createToken(user), user };
    }
    const endedMembership = user && {
      userId: user.id,
      reason: 'userRemoved',
      companyName: getCompany().name,
    };
    return { needsRegistration: true, registrationToken: body.email, endedMembership };
  },
  'POST /auth/register': ({ body }) => {
    const fields = { name: body.name, role: body.company ? 'owner' : 'employee', active: true };
    const removedUser = findUserByEmail(body.registrationToken);
    const user = removedUser
      ? Object.assign(removedUser, fields, { companyId: randomUUID() })
      : addUser(fields);
    return { token: createToken(user), user };
  },
  'POST /auth/delete-account': () => undefined,
  'POST /auth/sign-out': () => undefined,
};
