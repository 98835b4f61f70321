import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function hashText(text) {
  return hash('sha256', text, 'buffer');
}

export function signText(secret, text) {
  return createHmac('sha256', secret).update(text).digest();
}

/** Compares in constant time. */
export function areSecretsEqual(actual, expected) {
  return timingSafeEqual(hashText(actual), hashText(expected));
}
