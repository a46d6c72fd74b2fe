import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

import type { Clock } from '../../server/src/clock';

/** A clock that changes only when a test sets or advances it. */
export class FakeClock implements Clock {
  #currentTime: Date;

  constructor(initialTime: Date | string) {
    this.#currentTime = new Date(initialTime);
  }

  getCurrentTime(): Date {
    return this.#currentTime;
  }

  setTime(time: Date | string): void {
    this.#currentTime = new Date(time);
  }

  advanceTime(duration: Duration): void {
    this.#currentTime = add(this.#currentTime, duration);
  }
}
