import { execa, parseCommandString } from 'execa';

/** Each lane runs its commands in order, and the lanes run side by side. */
const LANES = [
  ['npm run test:app', 'npm run format:check'],
  ['npm run test:built --prefix services/api', 'npm run test:back-office', 'npm run lint'],
  ['npm run build:clients', 'playwright test --project=e2e'],
];

/** Prints the output when `command` has ended, so that the lanes do not interleave. */
async function runCommand(command) {
  const options = { all: true, reject: false, preferLocal: true };
  const { all, failed, durationMs } = await execa(options)`${parseCommandString(command)}`;
  console.log(all);
  return { command, failed, seconds: Math.round(durationMs / 1000) };
}

async function runLane(commands) {
  const results = [];
  for (const command of commands) {
    results.push(await runCommand(command));
  }
  return results;
}

// `api:check` builds the server for all lanes. `test:smoke` replaces that build, so it runs last.
const results = [
  await runCommand('npm run api:check'),
  ...(await Promise.all(LANES.map(runLane))).flat(),
  await runCommand('npm run test:smoke'),
];
console.table(results);
process.exitCode = results.some((result) => result.failed) ? 1 : 0;
