import { readdir } from 'node:fs/promises';

const STEPS_URL = new URL('steps/', import.meta.url);

/**
 * Runs `seedStep(backend, accounts)` of each file in `steps/`, in the order of their names.
 * The first step fills `accounts` with `administrator` and each key of `TEST_LOGINS`.
 */
export async function seedDatabase(backend) {
  const accounts = {};
  for (const fileName of (await readdir(STEPS_URL)).sort()) {
    const { seedStep } = await import(new URL(fileName, STEPS_URL));
    await seedStep(backend, accounts);
  }
  return accounts;
}
