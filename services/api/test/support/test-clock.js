import { milliseconds } from 'date-fns';
import { Clock } from '../../src/infrastructure/common/clock.js';

/** Follows the system clock until a test sets a fixed time. */
export class TestClock extends Clock {
  fixedTime = null;

  getCurrentTime() {
    return new Date(this.fixedTime ?? Date.now());
  }

  setTime(time) {
    this.fixedTime = new Date(time);
  }

  /** @param {import('date-fns').Duration} duration */
  advanceTime(duration) {
    this.setTime(this.getCurrentTime().getTime() + milliseconds(duration));
  }

  resetTime() {
    this.fixedTime = null;
  }
}
