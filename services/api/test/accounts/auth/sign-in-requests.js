import { createEmailAddress } from '../../factories/accounts.js';
import { createClient, testServer } from '../../support/test-server.js';

export const COMPANY_FIELDS = {
  name: 'Berger Haustechnik',
  street: 'Werkstr. 1',
  postcode: '10115',
  city: 'Berlin',
  country: 'DE',
  phone: '030 1234567',
};

export function sendCodeRequest(email, fields) {
  return createClient()
    .post('/auth/code')
    .send({ email, ...fields });
}

export async function requestCode(email, fields) {
  await sendCodeRequest(email, fields).expect(200);
  return testServer.inbox.getLatestCode(email);
}

export function verifyCode(email, code) {
  return createClient().post('/auth/verify').send({ email, code });
}

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export async function requestRegistrationToken(email = createEmailAddress(), fields) {
  const response = await verifyCode(email, await requestCode(email, fields));
  return response.body.registrationToken;
}

export async function registerUser(fields) {
  const registrationToken = fields.registrationToken ?? (await requestRegistrationToken());
  return createClient()
    .post('/auth/register')
    .send({ name: 'Jana Berger', ...fields, registrationToken });
}
