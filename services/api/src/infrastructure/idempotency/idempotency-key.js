import { createParamDecorator } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import { ValidationError } from '../common/errors.js';

const KEY_PATTERN = /^[!-~]{1,128}$/;
// The manufacturer's website has no account, so its keys are scoped to the nil UUID.
const WEBSITE_ACTOR = { id: '00000000-0000-0000-0000-000000000000' };

function readIdempotencyKey(data, context) {
  const request = context.switchToHttp().getRequest();
  const key = request.headers['idempotency-key'];
  if (key === undefined) {
    return null;
  }
  if (!KEY_PATTERN.test(key)) {
    throw new ValidationError({ 'Idempotency-Key': 'Must be 1 to 128 visible ASCII characters' });
  }
  const actor = request.user ?? request.administrator ?? WEBSITE_ACTOR;
  return { key, actorId: actor.id, route: `${request.method} ${request.url}` };
}

function documentHeader(target, methodName) {
  const descriptor = Object.getOwnPropertyDescriptor(target, methodName);
  ApiHeader({ name: 'Idempotency-Key', required: false })(target, methodName, descriptor);
}

/** Binds the first argument of `IdempotencyService.runIdempotentTransaction`. */
export const IdempotencyKey = createParamDecorator(readIdempotencyKey, [documentHeader]);
