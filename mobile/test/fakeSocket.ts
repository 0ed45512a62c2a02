import type { Position, ServerEventName, ServerEventPayloads } from '@adey/core';

import type { PositionReceipt, SocketFactory, SocketOptions } from '../src/api/socketTypes';

/** `silent` looks connected and delivers nothing, as after a network switch. */
export type FakeSocketState = 'connected' | 'disconnected' | 'silent';

export class FakeSocket {
  /** The positions that reached the server. */
  readonly positions: Position[] = [];
  reconnectCount = 0;
  acknowledgementRequestCount = 0;
  /** The options of the app's open socket, or null when it has none. */
  options: SocketOptions | null = null;
  private state: FakeSocketState = 'connected';
  private readonly createReceipt: () => PositionReceipt;

  constructor(createReceipt: () => PositionReceipt) {
    this.createReceipt = createReceipt;
  }

  readonly createSocket: SocketFactory = (options) => {
    this.options = options;
    if (this.state === 'connected') void Promise.resolve().then(options.onConnect);
    return {
      isConnected: () => this.state !== 'disconnected',
      sendPosition: (position, timeoutMs) => {
        this.acknowledgementRequestCount += 1;
        return this.receivePosition(position, timeoutMs);
      },
      sendUnacknowledgedPosition: (position) =>
        void this.receivePosition(position, 0).catch(() => {}),
      reconnect: () => void (this.reconnectCount += 1),
      close: () => void (this.options = null),
    };
  };

  emitFromServer<Name extends ServerEventName>(name: Name, payload: ServerEventPayloads[Name]) {
    if (this.state === 'connected') this.options?.onEvent(name, payload);
  }

  setState(state: FakeSocketState) {
    this.state = state;
    if (state === 'connected') this.options?.onConnect();
    if (state === 'disconnected') this.options?.onDisconnect();
  }

  private async receivePosition(position: Position, timeoutMs: number) {
    if (this.state !== 'connected') {
      await new Promise((resolve) => setTimeout(resolve, timeoutMs));
      throw new Error(`No acknowledgement within ${timeoutMs} ms.`);
    }
    this.positions.push(position);
    return this.createReceipt();
  }
}
