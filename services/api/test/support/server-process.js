import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

export const MAIN_PATH = path.resolve(import.meta.dirname, '../../dist/main.js');
const POLL_INTERVAL_MS = 100;

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export function getResidentMiB(processId) {
  return Math.round(Number(execFileSync('ps', ['-o', 'rss=', '-p', String(processId)])) / 1024);
}

/** Runs a script that listens on `PORT`, and resolves once it answers. */
export async function startServerProcess(scriptPath, environment, { onLogLine } = {}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [scriptPath], {
    env: { ...process.env, ...environment, PORT: String(port) },
    stdio: ['ignore', onLogLine ? 'pipe' : 'ignore', 'inherit'],
  });
  const exit = once(child, 'close');
  if (onLogLine) {
    createInterface(child.stdout).on('line', onLogLine);
  }

  while (!(await fetch(`${url}/health`).catch(() => null))) {
    if (child.exitCode !== null) {
      throw new Error(`${scriptPath} exited with code ${child.exitCode}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }

  return {
    url,
    processId: child.pid,
    getMemoryMiB: () => getResidentMiB(child.pid),
    sendSignal: (signal) => child.kill(signal),
    /** Returns the exit code. */
    async stopServer(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
