import express from 'express';
import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import net, { type AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { WEB_BUILD_DIRECTORY } from './paths';

/**
 * The network of one browser context. It serves the web build at /app/ and forwards every other
 * request to the API. Playwright's own `setOffline` leaves an open WebSocket alive.
 */
export class AppProxy {
  isConnected = true;
  private readonly server: http.Server;
  private readonly apiUrl: URL;
  private readonly forwardedSockets = new Set<Duplex>();

  constructor(apiUrl: string) {
    this.apiUrl = new URL(apiUrl);
    const app = express()
      .use('/app', express.static(WEB_BUILD_DIRECTORY))
      .use('/app', (_request, response) =>
        response.sendFile('index.html', { root: WEB_BUILD_DIRECTORY }),
      )
      .use((request, response) => this.forwardRequest(request, response));
    this.server = http
      .createServer(app)
      .on('upgrade', (request, socket) => this.forwardUpgrade(request, socket));
  }

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  stop(): void {
    this.disconnect();
    this.server.close().closeAllConnections();
  }

  disconnect(): void {
    this.isConnected = false;
    for (const socket of this.forwardedSockets) socket.destroy();
    this.forwardedSockets.clear();
  }

  reconnect(): void {
    this.isConnected = true;
  }

  private acceptSocket(socket: Duplex): boolean {
    if (this.isConnected) this.forwardedSockets.add(socket);
    else socket.destroy();
    return this.isConnected;
  }

  private forwardRequest(request: IncomingMessage, response: ServerResponse): void {
    if (!this.acceptSocket(request.socket)) return;
    const { method, headers, url: path } = request;
    const upstream = http.request(this.apiUrl, { method, headers, path }, (apiResponse) => {
      response.writeHead(apiResponse.statusCode!, apiResponse.headers);
      pipeline(apiResponse, response, () => undefined);
    });
    request.pipe(upstream).on('error', () => response.destroy());
  }

  private forwardUpgrade(request: IncomingMessage, socket: Duplex): void {
    if (!this.acceptSocket(socket)) return;
    const upstream = net.connect(Number(this.apiUrl.port), this.apiUrl.hostname);
    const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`);
    upstream.write([`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
    pipeline(socket, upstream, socket, () => upstream.destroy());
  }
}
