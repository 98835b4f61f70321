import { randomUUID } from 'node:crypto';
import { SessionsService } from '../../src/infrastructure/access/sessions.service.js';
import { testServer } from '../support/test-server.js';

export function createEmailAddress() {
  return `${randomUUID()}@installer.example`;
}

/** The company's status is the one that `points` earns. No points entry is written. */
export function createCompany({
  name = 'Berger Haustechnik',
  points = 0,
  postcode = '10115',
  country = 'DE',
  isVerified = true,
} = {}) {
  const { clock, database } = testServer;
  return database.queryRow(
    `INSERT INTO companies (name, street, postcode, city, country, phone, points, highest_status,
       status_year, created_at, verified_at)
     VALUES ($1, 'Werkstr. 1', $2, 'Berlin', $3, '+49301234567', $4, get_status_for_points($4), $5, $6,
       CASE WHEN $7 THEN $6::timestamptz END)
     RETURNING id, name, points`,
    [name, postcode, country, points, clock.getCurrentYear(), clock.getCurrentTime(), isVerified],
  );
}

/** Returns `user` with a new token, for tests that move the clock past the session timeout. */
export async function createSession(user) {
  const { application, database } = testServer;
  return {
    ...user,
    token: await application.get(SessionsService).createUserSession(database, user.id),
  };
}

/** Returns a signed-in user. Without `companyId`, creates a company from the `company` fields. */
export async function createUser({
  role = 'owner',
  name = 'Jana Berger',
  email = createEmailAddress(),
  language = 'en',
  companyId,
  company,
} = {}) {
  const { clock, database } = testServer;
  const user = await database.queryRow(
    `INSERT INTO users (company_id, role, name, email, language, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id, company_id, role, name, email, language`,
    [
      companyId ?? (await createCompany(company)).id,
      role,
      name,
      email,
      language,
      clock.getCurrentTime(),
    ],
  );
  return createSession(user);
}

/** Returns a signed-in administrator. */
export async function createAdministrator({
  name = 'Ada Admin',
  email = createEmailAddress(),
  role = 'administrator',
} = {}) {
  const { application, database } = testServer;
  const administrator = await database.queryRow(
    'INSERT INTO administrators (name, email, role) VALUES ($1, $2, $3) RETURNING id, name, email',
    [name, email, role],
  );
  const token = await application
    .get(SessionsService)
    .createAdministratorSession(database, administrator.id);
  return { ...administrator, token };
}
