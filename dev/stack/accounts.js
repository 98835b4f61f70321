import { randomUUID } from 'node:crypto';
import { createApiClient } from './apiClient.js';
import { fetchLatestCode } from './inboxClient.js';

// Each function signs in through the real code flow, and returns the account with its `api` client.

const DEFAULT_COMPANY = {
  name: 'Berger Haustechnik',
  street: 'Werkstr. 1',
  postcode: '10115',
  city: 'Berlin',
  country: 'DE',
  phone: '030 23125100',
};

export function generateEmailAddress() {
  return `${randomUUID().slice(0, 8)}@installer.example`;
}

async function verifyEmailAddress(backend, authPath, email) {
  await backend.api.post(`${authPath}/code`, { email });
  return backend.api.post(`${authPath}/verify`, {
    email,
    code: await fetchLatestCode(backend.inboxUrl, email),
  });
}

async function registerUser(backend, { email = generateEmailAddress(), ...fields }) {
  const { registrationToken } = await verifyEmailAddress(backend, '/auth', email);
  const { token, user } = await backend.api.post('/auth/register', {
    registrationToken,
    ...fields,
  });
  return { ...user, token, api: createApiClient(backend.apiUrl, token) };
}

export function registerOwner(backend, { email, name = 'Jana Berger', language, company } = {}) {
  return registerUser(backend, {
    email,
    name,
    language,
    company: { ...DEFAULT_COMPANY, ...company },
  });
}

export async function registerEmployee(
  backend,
  owner,
  { email, name = 'Tim Roth', language } = {},
) {
  const invite = await owner.api.post('/company/invites');
  return registerUser(backend, { email, name, language, inviteCode: invite.code });
}

export async function createAdministrator(
  backend,
  { email = generateEmailAddress(), name = 'Katrin Albers' } = {},
) {
  await backend.runServerCommand('create-administrator', [email, name]);
  const { token } = await verifyEmailAddress(backend, '/admin/auth', email);
  return { email, name, token, api: createApiClient(backend.apiUrl, token) };
}
