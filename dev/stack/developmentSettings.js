import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { API_DIRECTORY, OUTPUT_DIRECTORY } from './paths.js';
import { SetupError } from './SetupError.js';

const PORT_VARIABLES = {
  api: ['API_PORT', 3000],
  backOffice: ['BACK_OFFICE_PORT', 5173],
  expo: ['EXPO_PORT', 8081],
  preview: ['PREVIEW_PORT', 8082],
  inbox: ['INBOX_PORT', 1080],
  smtp: ['SMTP_PORT', 1025],
};

export const PORT_VARIABLE_NAMES = Object.values(PORT_VARIABLES).map(
  ([variableName]) => variableName,
);

export const ports = Object.fromEntries(
  Object.entries(PORT_VARIABLES).map(([service, [variableName, defaultPort]]) => [
    service,
    Number(process.env[variableName] ?? defaultPort),
  ]),
);

export const storageDirectory = path.resolve(
  process.env.DEV_STORAGE_DIRECTORY ?? path.join(OUTPUT_DIRECTORY, 'storage'),
);

function findLanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home and office Wi-Fi mostly uses 192.168/16; VPNs and containers use the other ranges.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? '127.0.0.1';
}

/** Returns this computer's LAN address, to which a phone connects. */
export const lanAddress = process.env.LAN_ADDRESS ?? findLanAddress();

function canListen(port, host) {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function checkPrerequisites() {
  if (!existsSync(path.join(API_DIRECTORY, 'node_modules'))) {
    throw new SetupError("The server's packages are missing. Run: npm ci --prefix services/api");
  }
  for (const [service, [variableName]] of Object.entries(PORT_VARIABLES)) {
    if (!(await canListen(ports[service], '127.0.0.1')) || !(await canListen(ports[service]))) {
      throw new SetupError(
        `Port ${ports[service]} is in use. Stop the program that uses it, or set ${variableName}.`,
      );
    }
  }
}
