import { Client } from 'pg';
import { StartupError } from '../common/startup-error';

export const CONNECTION_TIMEOUT_MS = 5000;

/** Opens a connection outside the pool, for work that needs a session of its own. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}): ` +
        'start it, or set DATABASE_URL to a server that is running.',
    );
  }
  return client;
}

export async function runWithClient<Result>(
  databaseUrl: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(databaseUrl);
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
