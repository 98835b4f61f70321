import compress from '@fastify/compress';
import cors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { millisecondsInHour } from 'date-fns/constants';
import { LogController } from 'fastify';
import helmet from 'helmet';
import { closeIdleConnections, limitLargeBodies } from './connection-limits.js';
import { MAX_JSON_BODY_MEGABYTES, sendError } from './error.filter.js';
import { registerSlotRelease } from './request-queues.js';
import { createResponseSerializer } from './route-decorators.js';

const COMPRESSION_THRESHOLD_BYTES = 8192;

// Built once; @fastify/helmet would build it again for every request.
const setSecurityHeaders = helmet({
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  contentSecurityPolicy: {
    directives: { imgSrc: ["'self'", 'data:', 'blob:'], upgradeInsecureRequests: null },
  },
});

/** Logs the route's pattern, since a URL can hold a signature, an invite code or search text. */
function logRequest(request, reply, done) {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
  });
  done();
}

export async function createHttpAdapter(config, logger) {
  const adapter = new FastifyAdapter({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    bodyLimit: MAX_JSON_BODY_MEGABYTES * 1024 * 1024,
    connectionTimeout: config.transferIdleTimeoutMs,
    // Allows a media file of 1 GB at 2.5 Mbit/s.
    requestTimeout: millisecondsInHour,
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => sendError(error, reply),
  });
  const fastify = adapter.getInstance();

  fastify.addHook('onResponse', logRequest);
  fastify.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );
  closeIdleConnections(fastify);
  limitLargeBodies(fastify);
  registerSlotRelease(fastify);
  fastify.setSerializerCompiler(createResponseSerializer);
  if (config.corsOrigins.length > 0) {
    await fastify.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['Content-Disposition', 'ETag'],
      maxAge: 600,
    });
  }
  await fastify.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  await fastify.register(fastifyStatic, { serve: false });
  if (config.backOfficeDirectory) {
    await fastify.register(fastifyStatic, {
      root: config.backOfficeDirectory,
      prefix: '/back-office',
      redirect: true,
      decorateReply: false,
    });
  }
  return adapter;
}
