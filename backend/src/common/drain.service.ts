import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 20;
const DRAIN_TIMEOUT_MS = 8000;

/** On shutdown, lets requests in progress finish and then closes their keep-alive connections. */
@Injectable()
export class DrainService implements BeforeApplicationShutdown {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  beforeApplicationShutdown(): void {
    const server: Server = this.adapterHost.httpAdapter.getHttpServer();
    if (!server.listening) return;
    server.prependListener('request', (_request, response) => {
      response.setHeader('Connection', 'close');
    });
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    server.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    });
  }
}
