import { afterAll, beforeAll, beforeEach } from 'vitest';
import { MAIN_PATH, startServerProcess } from './server-process.js';
import { startDatabaseProxy, TcpProxy } from './tcp-proxy.js';
import { testServer, useTestServer } from './test-server.js';

/** The current test file's `{instances, databaseProxy, logLines}`. */
export const cluster = {};

export async function startMissingInstances() {
  const onLogLine = (line) => cluster.logLines.push(line);
  const instances = await Promise.all(
    Array.from({ length: cluster.instanceCount - cluster.instances.length }, () =>
      startServerProcess(MAIN_PATH, cluster.environment, { onLogLine }),
    ),
  );
  cluster.instances.push(...instances);
}

function selectNextInstance() {
  cluster.connectionCount += 1;
  const instance = cluster.instances[cluster.connectionCount % cluster.instances.length];
  return { host: '127.0.0.1', port: new URL(instance.url).port };
}

async function startCluster(instanceCount, overrides) {
  const { proxy: databaseProxy, databaseUrl } = await startDatabaseProxy(
    testServer.config.databaseUrl,
  );
  const loadBalancer = new TcpProxy(selectNextInstance);
  await loadBalancer.startServer();

  Object.assign(cluster, {
    environment: { ...testServer.environment, DATABASE_URL: databaseUrl, ...overrides },
    databaseProxy,
    loadBalancer,
    instanceCount,
    instances: [],
    logLines: [],
    connectionCount: 0,
  });
  testServer.url = `http://${loadBalancer.host}`;
}

async function stopCluster() {
  await Promise.all(cluster.instances.map((instance) => instance.stopServer('SIGKILL')));
  await Promise.all([cluster.loadBalancer.stopServer(), cluster.databaseProxy.stopServer()]);
}

/**
 * Runs processes of the production build on the test server's database. `createClient` then
 * alternates between them, and the test server only serves the factories.
 */
export function useCluster({ instanceCount = 2, environment = {} } = {}) {
  useTestServer();
  beforeAll(() => startCluster(instanceCount, environment));
  beforeEach(() => {
    cluster.databaseProxy.isAvailable = true;
    return startMissingInstances();
  });
  afterAll(stopCluster);
}

/** Takes an instance out of the load balancer, stops it, and returns its exit code. */
export function stopInstance(instance, signal) {
  cluster.instances = cluster.instances.filter((candidate) => candidate !== instance);
  return instance.stopServer(signal);
}

export function startDatabaseOutage() {
  cluster.databaseProxy.isAvailable = false;
  cluster.databaseProxy.destroyConnections();
}
