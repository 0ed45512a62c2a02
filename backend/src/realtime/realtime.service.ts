import { SECOND_MS, type ServerEventName, type ServerEventPayloads } from '@adey/core';
import { Injectable, Logger } from '@nestjs/common';
import { Server, type Socket } from 'socket.io';
import { Adapters } from '../common/adapters';
import { Hook } from '../common/hook';
import type { UserRow } from '../database/schema/users';

export type SessionCloseCode = ServerEventPayloads['session:closed']['code'];

const OPERATORS_ROOM = 'operators';
const MAX_SOCKET_MESSAGE_BYTES = 16 * 1024;
// The app detects a silent socket by itself, so pings only keep a proxy's 60 s timeout away.
const PING_INTERVAL_MS = 45 * SECOND_MS;

function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function getSocketRooms(user: UserRow, sessionId: string): string[] {
  const rooms = [getUserRoom(user.id), getSessionRoom(sessionId)];
  return user.role === 'operator' ? [...rooms, OPERATORS_ROOM] : rooms;
}

/** Sends events to sockets on any server. Delivery is best effort: clients refetch on reconnect. */
@Injectable()
export class RealtimeService {
  readonly server = new Server({
    transports: ['websocket'],
    serveClient: false,
    pingInterval: PING_INTERVAL_MS,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
  });
  /** Called for each authenticated socket. Listeners attach their handlers synchronously. */
  readonly connectionHook = new Hook<[socket: Socket, user: UserRow]>();
  private readonly logger = new Logger(RealtimeService.name);

  constructor(private readonly adapters: Adapters) {}

  emitToUser<Name extends ServerEventName>(
    userId: string,
    event: Name,
    payload: ServerEventPayloads[Name],
  ): void {
    this.server.to(getUserRoom(userId)).emit<string>(event, payload);
  }

  emitToOperators<Name extends ServerEventName>(
    event: Name,
    payload: ServerEventPayloads[Name],
  ): void {
    this.server.to(OPERATORS_ROOM).emit<string>(event, payload);
  }

  /** Calls the `notify` adapter, if there is one, without waiting for it. */
  notifyUser(userId: string, kind: string, payload: unknown): void {
    const { notify } = this.adapters;
    if (!notify) return;
    const callNotify = async (): Promise<void> => notify(userId, kind, payload);
    callNotify().catch((error: unknown) => this.logger.error({ err: error }, 'notify failed'));
  }

  closeUserSockets(userId: string, code: SessionCloseCode): void {
    this.closeRoomSockets(getUserRoom(userId), code);
  }

  closeSessionSockets(sessionId: string, code: SessionCloseCode): void {
    this.closeRoomSockets(getSessionRoom(sessionId), code);
  }

  /** The sessions stay valid. Clients connect again, to the rooms of the user's current role. */
  disconnectUserSockets(userId: string): void {
    this.disconnectRoomSockets(getUserRoom(userId));
  }

  private closeRoomSockets(room: string, code: SessionCloseCode): void {
    this.server.to(room).emit('session:closed', { code });
    this.disconnectRoomSockets(room);
  }

  private disconnectRoomSockets(room: string): void {
    // The Redis adapter routes even this server's disconnects through Redis, which may be down.
    this.server.local.in(room).disconnectSockets(true);
    this.server.in(room).disconnectSockets(true);
  }
}
