import type { ServerEventName, ServerEventPayloads } from '@adey/core';
import { io, type Socket } from 'socket.io-client';
import { waitUntil } from '../../dev/wait-until';

/** A real Socket.IO client that records every event. */
export class TestSocket {
  readonly client: Socket;
  readonly events: { name: string; payload: unknown }[] = [];

  constructor(url: string, token?: string) {
    this.client = io(url, {
      transports: ['websocket'],
      extraHeaders: token ? { authorization: `Bearer ${token}` } : {},
      forceNew: true,
      reconnection: false,
      autoConnect: false,
    });
    this.client.onAny((name, payload) => this.events.push({ name, payload }));
  }

  /** Rejects with the `connect_error`, whose message is the refusal code. */
  connect() {
    return new Promise<void>((resolve, reject) => {
      this.client.once('connect', resolve).once('connect_error', reject).connect();
    });
  }

  getEvents<Name extends ServerEventName>(name: Name) {
    return this.events
      .filter((event) => event.name === name)
      .map((event) => event.payload as ServerEventPayloads[Name]);
  }

  /** Returns the first matching event, including one that arrived before this call. */
  waitForEvent<Name extends ServerEventName>(
    name: Name,
    isMatch: (payload: ServerEventPayloads[Name]) => boolean = () => true,
  ) {
    return waitUntil(() => this.getEvents(name).find(isMatch), `socket event ${name} ${isMatch}`);
  }

  async waitForDisconnect() {
    await waitUntil(() => this.client.disconnected, 'the socket to disconnect');
  }
}
