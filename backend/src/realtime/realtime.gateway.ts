import { MINUTE_MS } from '@adey/core';
import {
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { ExtendedError, Socket } from 'socket.io';
import { getBearerToken, SessionService, type Session } from '../auth/session.service';
import { createSuspendedRefusal, findFinishableTripIds } from '../auth/user.queries';
import { Refusal } from '../common/refusal';
import { SweeperService } from '../common/sweeper.service';
import { DatabaseService } from '../database/database.service';
import type { UserRow } from '../database/schema/users';
import { getSocketRooms, RealtimeService } from './realtime.service';
import { RedisRelayService } from './redis-relay.service';

function getHandshakeToken({ handshake }: Socket): string | undefined {
  const { token } = handshake.auth;
  return typeof token === 'string' ? token : getBearerToken(handshake.headers.authorization);
}

/** Admits sockets by session, and closes them when the session ends. */
@Injectable()
export class RealtimeGateway implements OnModuleInit, BeforeApplicationShutdown {
  private readonly logger = new Logger(RealtimeGateway.name);

  constructor(
    private readonly realtime: RealtimeService,
    private readonly redisRelay: RedisRelayService,
    private readonly sessions: SessionService,
    private readonly database: DatabaseService,
    private readonly sweeper: SweeperService,
    private readonly adapterHost: HttpAdapterHost,
  ) {}

  onModuleInit(): void {
    const { server } = this.realtime;
    server.attach(this.adapterHost.httpAdapter.getHttpServer());
    server.use((socket, next) => {
      this.authenticateSocket(socket).then(
        () => next(),
        (error: unknown) => next(this.toConnectError(error)),
      );
    });
    server.on('connection', (socket) => this.registerSocket(socket));

    this.sessions.signOutHook.addListener((tx, session) => {
      tx.afterCommit(() => this.realtime.closeSessionSockets(session.id, 'unauthenticated'));
    });
    const triggerSocketCheck = this.sweeper.registerTask({
      name: 'revalidate-sockets',
      intervalMs: MINUTE_MS,
      run: () => this.revalidateSockets(),
    });
    this.redisRelay.startRelay(server, () => {
      triggerSocketCheck();
      server.local.emit('resync', {});
    });
  }

  /** Closes the transports only, so that clients reconnect to another server by themselves. */
  beforeApplicationShutdown(): void {
    this.realtime.server.engine?.close();
  }

  private async authenticateSocket(socket: Socket): Promise<void> {
    const session = await this.sessions.authenticateToken(getHandshakeToken(socket));
    socket.data = { sessionId: session.id, user: await this.getAdmittedUser(session) };
  }

  private async getAdmittedUser({ user }: Session): Promise<UserRow> {
    if (!user) throw new Refusal('sign_up_required', 'The session has no account yet');
    if (user.status === 'active') return user;
    const tripIds = await findFinishableTripIds(this.database.db, user);
    if (tripIds.length === 0) throw createSuspendedRefusal();
    return user;
  }

  /** The client reads the refusal from `error.data` of its `connect_error` event. */
  private toConnectError(error: unknown): ExtendedError {
    if (error instanceof Refusal) {
      return Object.assign(new Error(error.code), { data: error.getResponse() });
    }
    this.logger.warn({ err: error }, 'Socket authentication failed');
    return this.toConnectError(new Refusal('service_unavailable', 'Retry the connection'));
  }

  private registerSocket(socket: Socket): void {
    const { sessionId, user } = socket.data as { sessionId: string; user: UserRow };
    // Sockets are long-lived and many. Socket.IO's memory guide advises dropping the request.
    socket.data = { sessionId, role: user.role };
    Object.assign(socket.conn, { request: null });
    Object.assign(socket.handshake, { headers: {}, auth: {} });
    void socket.join(getSocketRooms(user, sessionId));
    this.realtime.connectionHook.callListeners(socket, user).catch((error: unknown) => {
      this.logger.error({ err: error }, 'A connection listener failed');
    });
  }

  /** Catches expired sessions, and any change of access that this server did not hear of. */
  private async revalidateSockets(): Promise<void> {
    const sockets = [...this.realtime.server.sockets.sockets.values()];
    if (sockets.length === 0) return;
    const sessionIds = sockets.map((socket): string => socket.data.sessionId);
    const inactiveSessionIds = new Set(await this.sessions.findInactiveSessionIds(sessionIds));
    for (const socket of sockets) {
      const { sessionId, role } = socket.data;
      if (inactiveSessionIds.has(sessionId) || role === 'operator')
        await this.revalidateSocket(socket);
    }
  }

  private async revalidateSocket(socket: Socket): Promise<void> {
    const { sessionId, role } = socket.data;
    try {
      const user = await this.getAdmittedUser(await this.sessions.useSession(sessionId));
      if (user.role !== role) socket.disconnect(true);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const code = error.code === 'suspended' ? 'suspended' : 'unauthenticated';
      this.realtime.closeSessionSockets(sessionId, code);
    }
  }
}
