type Listener<Arguments extends unknown[]> = (...args: Arguments) => Promise<void> | void;

/**
 * An in-process event through which a lower layer calls higher layers. Listeners are awaited in
 * order and their errors propagate, so they can write in the caller's transaction.
 */
export class Hook<Arguments extends unknown[]> {
  private readonly listeners: Listener<Arguments>[] = [];

  addListener(listener: Listener<Arguments>): void {
    this.listeners.push(listener);
  }

  async callListeners(...args: Arguments): Promise<void> {
    for (const listener of this.listeners) await listener(...args);
  }
}
