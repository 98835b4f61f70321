import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards each loopback connection to the `{host, port}` that `selectTarget` returns. */
export class TcpProxy {
  sockets = new Set();
  isAvailable = true;

  constructor(selectTarget) {
    this.server = createServer((socket) => {
      if (!this.isAvailable) {
        socket.destroy();
        return;
      }
      this.sockets.add(socket);
      pipeline(socket, connect(selectTarget()), socket, () => this.sockets.delete(socket));
    });
  }

  async startServer() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.host = `127.0.0.1:${this.server.address().port}`;
  }

  destroyConnections() {
    this.sockets.forEach((socket) => socket.destroy());
  }

  async stopServer() {
    this.destroyConnections();
    await once(this.server.close(), 'close');
  }
}
