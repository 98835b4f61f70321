import { createAdministrator, registerEmployee, registerOwner } from '../../stack/accounts.js';
import { ADMINISTRATOR_LOGIN, TEST_LOGINS } from '../testLogins.js';

export async function seedStep(backend, accounts) {
  accounts.administrator = await createAdministrator(backend, ADMINISTRATOR_LOGIN);
  for (const [loginKey, login] of Object.entries(TEST_LOGINS)) {
    accounts[loginKey] = login.invitedBy
      ? await registerEmployee(backend, accounts[login.invitedBy], login)
      : await registerOwner(backend, login);
  }
}
