import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** An HTTP server on loopback that keeps what it receives. */
export class HttpReceiver {
  readonly requests: { url: URL; body: string }[] = [];
  getStatus: () => number | Promise<number> = () => 202;
  private readonly server = createServer(async (request, response) => {
    this.requests.push({
      url: new URL(request.url!, 'http://127.0.0.1'),
      body: await text(request),
    });
    response.writeHead(await this.getStatus()).end();
  });

  /** Returns the host and port. */
  async start(port = 0) {
    await once(this.server.listen(port, '127.0.0.1'), 'listening');
    return `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stop() {
    this.server.close().closeAllConnections();
  }
}
