import { SECOND_MS, type ServerEventName, type ServerEventPayloads } from '@adey/core';
import { io } from 'socket.io-client';

import { getServices } from '../services';
import { createEmitter, type Unsubscribe } from '../utils/emitter';
import { createAuthHeaders } from './http';
import type { AppSocket, SocketFactory } from './socketTypes';

const MAX_RECONNECT_DELAY_MS = 15 * SECOND_MS;

export const createServerSocket: SocketFactory = ({ url, token, ...handlers }) => {
  const socket = io(url, {
    transports: ['websocket'],
    extraHeaders: createAuthHeaders(token),
    // A browser cannot set headers on a WebSocket.
    auth: { token },
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const handleDisconnect = (): void => {
    // Socket.IO does not retry by itself after the server refuses or closes the connection.
    if (!socket.active) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
    }
    handlers.onDisconnect();
  };
  socket.on('connect', handlers.onConnect);
  socket.on('disconnect', handleDisconnect);
  socket.on('connect_error', handleDisconnect);
  socket.onAny(handlers.onEvent);

  return {
    isConnected: () => socket.connected,
    sendPosition: (position, timeoutMs) =>
      new Promise((resolve, reject) => {
        const handleReply = (error: Error | null, online: boolean, serverMs: number): void => {
          if (error) reject(error);
          else resolve({ online, serverMs });
        };
        socket.timeout(timeoutMs).emit('position', position, handleReply);
      }),
    sendUnacknowledgedPosition: (position) => void socket.emit('position', position),
    reconnect: () => {
      socket.disconnect().connect();
      clearTimeout(retryTimer);
    },
    close: () => {
      clearTimeout(retryTimer);
      socket.off().offAny().disconnect();
    },
  };
};

let sharedSocket: AppSocket | null = null;

export const serverEventEmitter = createEmitter<{ name: ServerEventName; payload: unknown }>();
/** Emits whether the shared socket is connected. */
export const socketStatusEmitter = createEmitter<boolean>();

export function getSocket(): AppSocket | null {
  return sharedSocket;
}

export function openSocket(token: string): void {
  const { apiUrl, createSocket } = getServices();
  sharedSocket ??= createSocket({
    url: apiUrl,
    token,
    onConnect: () => socketStatusEmitter.emit(true),
    onDisconnect: () => socketStatusEmitter.emit(false),
    onEvent: (name, payload) => serverEventEmitter.emit({ name, payload }),
  });
}

export function closeSocket(): void {
  sharedSocket?.close();
  sharedSocket = null;
}

/** The subscription outlives reconnects and sign-ins. */
export function subscribeToServerEvent<Name extends ServerEventName>(
  name: Name,
  handler: (payload: ServerEventPayloads[Name]) => void,
): Unsubscribe {
  return serverEventEmitter.subscribe((event) => {
    if (event.name === name) handler(event.payload as ServerEventPayloads[Name]);
  });
}
