import { createUser } from './accounts.js';

/** Returns an owner and a colleague, who is an employee unless `colleagueFields` say otherwise. */
export async function createTeam(colleagueFields) {
  const owner = await createUser();
  const colleague = await createUser({
    companyId: owner.companyId,
    role: 'employee',
    name: 'Tim Roth',
    ...colleagueFields,
  });
  return { owner, colleague, companyId: owner.companyId };
}
