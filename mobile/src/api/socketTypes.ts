import type { Position, ServerEventName } from '@adey/core';

export interface PositionReceipt {
  online: boolean;
  serverMs: number;
}

export interface SocketOptions {
  url: string;
  token: string;
  onConnect: () => void;
  /** Called when the connection is lost or an attempt to connect fails. */
  onDisconnect: () => void;
  onEvent: (name: ServerEventName, payload: unknown) => void;
}

/** A connection to the server that opens at once and reconnects until it is closed. */
export interface AppSocket {
  isConnected: () => boolean;
  /** Rejects when no acknowledgement arrives within `timeoutMs`. */
  sendPosition: (position: Position, timeoutMs: number) => Promise<PositionReceipt>;
  sendUnacknowledgedPosition: (position: Position) => void;
  /** Discards the current connection and opens a new one without a delay. */
  reconnect: () => void;
  close: () => void;
}

export type SocketFactory = (options: SocketOptions) => AppSocket;
