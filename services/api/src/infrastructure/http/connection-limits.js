import { RequestQueues } from './request-queues.js';

const SMALL_BODY_BYTES = 64 * 1024;
const LARGE_BODY_LIMITS = { concurrency: 8, maxWaitMs: 15_000 };
const SHUTDOWN_IDLE_TIMEOUT_MS = 2000;
const SHUTDOWN_TIMEOUT_MS = 30_000;

/** A form's files are streamed to disk, whereas any other body is buffered before authentication. */
function hasLargeBufferedBody({ headers }) {
  const mayBeLarge = headers['content-length'] > SMALL_BODY_BYTES || 'transfer-encoding' in headers;
  return mayBeLarge && !headers['content-type']?.startsWith('multipart/form-data');
}

/** Bounds the memory that one address holds with bodies, finished or not. */
export function limitLargeBodies(fastify) {
  const queues = new RequestQueues(LARGE_BODY_LIMITS);
  fastify.addHook('preParsing', (request, reply, payload, done) => {
    if (hasLargeBufferedBody(request)) {
      Promise.resolve(queues.acquireSlot(request, request.ip)).then(() => done(), done);
    } else {
      done();
    }
  });
}

/** A complete request is silent until its handler answers, which takes minutes for an import. */
function closeStalledTransfer(socket) {
  if (!this.req.complete || this.headersSent) {
    socket.destroy();
  }
}

/** Restricts Fastify's `connectionTimeout` to transfers, and shortens it during a shutdown. */
export function closeIdleConnections(fastify) {
  const sockets = new Set();
  fastify.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  fastify.addHook('onRequest', (request, reply, done) => {
    reply.raw.on('timeout', closeStalledTransfer);
    done();
  });
  fastify.addHook('preClose', (done) => {
    sockets.forEach((socket) => socket.setTimeout(SHUTDOWN_IDLE_TIMEOUT_MS));
    const timer = setTimeout(() => fastify.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    fastify.server.once('close', () => clearTimeout(timer));
    done();
  });
}
