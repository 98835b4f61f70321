import nodemailer from 'nodemailer';
import { WORKER_COUNT } from '../jobs/job-queue.js';

const TIMEOUT_MS = 10_000;
// Sign-in codes bypass the job queue, and must find a connection while every worker sends.
const MAX_CONNECTION_COUNT = 2 * WORKER_COUNT;

export function createSmtpTransport(smtpUrl) {
  return nodemailer.createTransport({
    url: smtpUrl,
    // Without `requireTLS`, credentials go in clear text to a server that offers no STARTTLS.
    ...(smtpUrl.includes('@') && { requireTLS: true }),
    pool: true,
    maxConnections: MAX_CONNECTION_COUNT,
    idleTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 3 * TIMEOUT_MS,
  });
}
