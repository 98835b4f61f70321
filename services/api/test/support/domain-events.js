import { onTestFinished, vi } from 'vitest';
import { DomainEvents } from '../../src/infrastructure/common/domain-events.js';
import { testServer } from './test-server.js';

/** Returns a function that lists the `[eventName, payload]` pairs published since this call. */
export function recordDomainEvents() {
  const spy = vi.spyOn(testServer.application.get(DomainEvents), 'publishEvent');
  onTestFinished(() => spy.mockRestore());
  return () => spy.mock.calls.map(([, eventName, payload]) => [eventName, payload]);
}
