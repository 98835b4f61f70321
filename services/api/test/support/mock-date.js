// Preloaded into a server process. The date stands just before a midnight in the past, so the
// scheduler checks it every 100 ms, and SIGUSR2 advances it by one day.
import { mock } from 'node:test';
import { millisecondsInDay } from 'date-fns/constants';

mock.timers.enable({ apis: ['Date'], now: new Date('2025-06-01T23:59:59.900Z') });
process.on('SIGUSR2', () => mock.timers.tick(millisecondsInDay));
