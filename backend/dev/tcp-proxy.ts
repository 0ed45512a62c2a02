import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** A loopback proxy in front of PostgreSQL or Redis, with which a test causes an outage. */
export class TcpProxy {
  private readonly server = createServer((socket) => this.forwardSocket(socket));
  private readonly sockets = new Set<Socket>();
  private isCut = false;

  constructor(private readonly targetUrl: string) {}

  /** Returns `targetUrl` with the proxy's host and port. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.targetUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  stop(): void {
    this.cutConnections();
    this.server.close();
  }

  cutConnections(): void {
    this.isCut = true;
    for (const socket of this.sockets) socket.destroy();
  }

  restoreConnections(): void {
    this.isCut = false;
  }

  private forwardSocket(socket: Socket): void {
    if (this.isCut) {
      socket.destroy();
      return;
    }
    const { hostname, port } = new URL(this.targetUrl);
    const upstream = connect({
      host: hostname,
      port: Number(port) || DEFAULT_POSTGRES_PORT,
      noDelay: true,
    });
    this.sockets.add(socket.setNoDelay());
    pipeline(socket, upstream, socket, () => {
      this.sockets.delete(socket);
      upstream.destroy();
    });
  }
}
