import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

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
