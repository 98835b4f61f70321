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

export const handlers = {
  'POST /auth/code': () => ({ expiresInSeconds: 600 }),
  'POST /auth/verify': ({ body }) => {
    const user = getCollection('users').find(({ email }) => email === body.email);
    return user
      ? { token: createToken(user), user }
      : { needsRegistration: true, registrationToken: randomUUID() };
  },
  'POST /auth/register': ({ body }) => {
    const user = addUser({ name: body.name, role: body.company ? 'owner' : 'employee' });
    return { token: createToken(user), user };
  },
  'POST /auth/sign-out': () => undefined,
};
