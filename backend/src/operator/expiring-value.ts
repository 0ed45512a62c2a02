import type { Clock } from '../common/clock';

/** Shares one result of `loadValue` among all callers for `maxAgeMs`. A failure is not kept. */
export class ExpiringValue<Value> {
  private entry?: { value: Promise<Value>; expiresAtMs: number };

  constructor(
    private readonly clock: Clock,
    private readonly maxAgeMs: number,
    private readonly loadValue: () => Promise<Value>,
  ) {}

  getValue(): Promise<Value> {
    const nowMs = this.clock.now().getTime();
    if (!this.entry || this.entry.expiresAtMs <= nowMs) {
      this.entry = { value: this.loadValue(), expiresAtMs: nowMs + this.maxAgeMs };
      this.entry.value.catch(() => {
        this.entry = undefined;
      });
    }
    return this.entry.value;
  }
}
