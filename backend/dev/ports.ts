import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { waitUntil } from './wait-until';

/** Returns `preferredPort` when it is free, and otherwise any free port. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer().listen(preferredPort, 'localhost');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (preferredPort === 0) throw error;
    return findFreePort();
  }
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function waitForPort(port: number): Promise<void> {
  await waitUntil(() => isPortOpen(port), `port ${port} to accept connections`);
}
