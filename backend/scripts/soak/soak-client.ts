import {
  isFinalStatus,
  isFullTrip,
  SECOND_MS,
  type Page,
  type RefusalCode,
  type Trip,
} from '@adey/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiSession, type ApiSocket } from '../../dev/api-session';
import { pickServerUrl, type Cluster } from './cluster';
import { sendRequest, type ApiRequest, type ApiResponse } from './http';
import type { RunLog } from './run-log';

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 4 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 2 * SECOND_MS;
const SILENCE_CHECK_INTERVAL_MS = 8 * SECOND_MS;

function waitBeforeRetry(failureCount: number): Promise<void> {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return sleep(Math.random() * maxDelayMs);
}

/**
 * A phone, reduced to how it learns of its trips: from socket events, by refetching on connect
 * and on `resync`, and by polling an open trip that has been silent.
 */
export class SoakClient {
  /** What this client would show: the newest version that it has received of each trip. */
  readonly trips = new Map<string, Trip>();
  protected socket?: ApiSocket;
  private isRunning = true;
  private hasRecentUpdate = false;
  private isRefetching = false;
  private needsRefetch = false;

  constructor(
    private readonly cluster: Cluster,
    private readonly token: string,
    protected readonly log: RunLog,
  ) {}

  start(): void {
    this.connectSocket();
    void this.repeatAction(SILENCE_CHECK_INTERVAL_MS, () => this.pollIfSilent());
  }

  stop(): void {
    this.isRunning = false;
    this.socket?.disconnect();
  }

  dropSocket(): void {
    this.socket?.io.engine.close();
  }

  /** Retries on either server until one answers with a status below 500. */
  protected async callApi<Body>(
    request: ApiRequest,
    expectedRefusals: RefusalCode[] = [],
  ): Promise<ApiResponse<Body>> {
    for (let failureCount = 0; ; failureCount++) {
      this.log.requestCount += 1;
      const response = await sendRequest<Body>(pickServerUrl(this.cluster), {
        ...request,
        token: this.token,
      }).catch(() => null);
      if (response?.ok === false) {
        const { code } = response.body;
        const isExpected = code === 'service_unavailable' || expectedRefusals.includes(code);
        if (!isExpected)
          this.log.unexpectedResponses.push(`${request.method} ${request.path}: ${code}`);
      }
      if (response && response.status < 500) return response;
      this.log.retryCount += 1;
      await waitBeforeRetry(failureCount);
    }
  }

  /** Sends a request whose response is a trip. A refusal means that this client is out of date. */
  protected async updateTrip(
    path: string,
    body: object,
    expectedRefusals?: RefusalCode[],
  ): Promise<boolean> {
    const response = await this.callApi<Trip>({ method: 'POST', path, body }, expectedRefusals);
    if (response.ok) this.receiveTrip(response.body);
    else await this.requestRefetch();
    return response.ok;
  }

  protected async rateTrip(tripId: string, raterId: string | null): Promise<void> {
    const stars = Math.random() < 0.5 ? 4 : 5;
    const request = { method: 'POST', path: `/trips/${tripId}/rating`, body: { stars } } as const;
    const response = await this.callApi(request, ['already_rated']);
    // `already_rated` answers the retry of a rating whose first response was lost.
    if (response.ok || response.body.code === 'already_rated') {
      this.log.ratings.push({ trip_id: tripId, from_user: raterId, stars });
    }
  }

  protected receiveTrip(trip: Trip): void {
    if (trip.version <= (this.trips.get(trip.id)?.version ?? -1)) return;
    this.trips.set(trip.id, trip);
    this.hasRecentUpdate = true;
  }

  protected async refetchState(): Promise<void> {
    const list = await this.callApi<Page<Trip>>({ method: 'GET', path: '/trips?scope=open' });
    if (list.ok) list.body.items.forEach((trip) => this.receiveTrip(trip));
    for (const { id } of this.getOpenTrips()) {
      const response = await this.callApi<Trip>({ method: 'GET', path: `/trips/${id}` });
      if (response.ok) this.receiveTrip(response.body);
    }
  }

  protected addSocketListeners(socket: ApiSocket): void {
    socket.on('connect', () => this.requestRefetch());
    socket.on('resync', () => this.requestRefetch());
    socket.on('trip', (trip) => isFullTrip(trip) && this.receiveTrip(trip));
    socket.on('disconnect', () => this.reconnectSocket());
    socket.on('connect_error', () => this.reconnectSocket());
  }

  /** Starts at a random phase, so that clients do not act in step. */
  protected async repeatAction(intervalMs: number, action: () => unknown): Promise<void> {
    await sleep(Math.random() * intervalMs);
    while (this.isRunning) {
      await action();
      await sleep(intervalMs);
    }
  }

  /** Requests that arrive during a refetch share one more refetch, as they do in the app. */
  private async requestRefetch(): Promise<void> {
    this.needsRefetch = true;
    if (this.isRefetching) return;
    this.isRefetching = true;
    while (this.needsRefetch) {
      this.needsRefetch = false;
      await this.refetchState();
    }
    this.isRefetching = false;
  }

  private getOpenTrips(): Trip[] {
    return [...this.trips.values()].filter(({ status }) => !isFinalStatus(status));
  }

  private async pollIfSilent(): Promise<void> {
    if (!this.hasRecentUpdate && this.getOpenTrips().length > 0) await this.requestRefetch();
    this.hasRecentUpdate = false;
  }

  private connectSocket(): void {
    this.socket = new ApiSession(pickServerUrl(this.cluster), this.token).openSocket();
    this.addSocketListeners(this.socket);
  }

  private async reconnectSocket(): Promise<void> {
    this.socket?.off().disconnect();
    await sleep(Math.random() * MAX_RECONNECT_DELAY_MS);
    if (this.isRunning) this.connectSocket();
  }
}
