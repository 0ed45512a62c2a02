import type { Clock } from '../common/clock';

/** Shares one result of `loadValue` among all callers for `maxAgeMs`. A failure is not kept. */
export class ExpiringValue<Value> {
  private entry?: { value: Promise<Value>; loadedAtMs: number };

  constructor(
    private readonly clock: Clock,
    private readonly maxAgeMs: number,
    private readonly loadValue: () => Promise<Value>,
  ) {}

  getValue(): Promise<Value> {
    const nowMs = this.clock.now().getTime();
    // The absolute difference also expires the entry when the clock is set back.
    if (!this.entry || Math.abs(nowMs - this.entry.loadedAtMs) >= this.maxAgeMs) {
      this.entry = { value: this.loadValue(), loadedAtMs: nowMs };
      this.entry.value.catch(() => {
        this.entry = undefined;
      });
    }
    return this.entry.value;
  }
}
