import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const DEFAULT_DATABASE_PORT = 5432;

/** Forwards each loopback connection to the `{host, port}` that `selectTarget` returns. */
export class TcpProxy {
  sockets = new Set();
  silentSockets = new Set();
  isAvailable = true;

  constructor(selectTarget) {
    this.server = createServer((socket) => {
      if (!this.isAvailable) {
        socket.destroy();
        return;
      }
      const targetSocket = connect(selectTarget());
      this.forwardData(socket, targetSocket);
      this.forwardData(targetSocket, socket);
    });
  }

  forwardData(source, destination) {
    this.sockets.add(source);
    source.setNoDelay().pipe(destination);
    // A 'close' event follows every error.
    source.on('error', () => {});
    source.on('close', () => {
      this.sockets.delete(source);
      if (!this.silentSockets.has(source)) {
        destination.destroySoon();
      }
    });
  }

  async startServer() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.host = `127.0.0.1:${this.server.address().port}`;
  }

  /** Forwards neither data nor the end of the open connections, as a firewall that drops them. */
  silenceConnections() {
    this.silentSockets = new Set(this.sockets);
    this.sockets.forEach((socket) => socket.unpipe());
  }

  destroyConnections() {
    this.sockets.forEach((socket) => socket.destroy());
  }

  async stopServer() {
    this.destroyConnections();
    await once(this.server.close(), 'close');
  }
}

/** Returns `{proxy, databaseUrl}`, with the URL that reaches `targetUrl` through the proxy. */
export async function startDatabaseProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || DEFAULT_DATABASE_PORT };
  const proxy = new TcpProxy(() => target);
  await proxy.startServer();
  url.host = proxy.host;
  return { proxy, databaseUrl: url.href };
}
