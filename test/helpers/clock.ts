import type { Clock } from '@drawerful/server/src/clock';

/** A clock that runs at the system clock's rate, with an adjustable offset. */
export class TestClock implements Clock {
  private offsetMs = 0;

  now() {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceTime(durationMs: number) {
    this.offsetMs += durationMs;
  }

  setTime(time: Date | string) {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  resetTime() {
    this.offsetMs = 0;
  }
}
