import type { Clock } from '../src/common/clock';

/** `baseClock` plus an offset. It keeps ticking exactly when `baseClock` does. */
export class MovableClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly baseClock: Clock) {}

  now(): Date {
    return new Date(this.baseClock.now().getTime() + this.offsetMs);
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  setTime(time: Date): void {
    this.advanceTime(time.getTime() - this.now().getTime());
  }
}
